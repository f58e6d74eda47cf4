import { sumBy } from 'es-toolkit';

import type { BackupRecords } from '@/database/repositories/backupRepository';

/** The kits that a row's references lead to. An unresolved reference gives `undefined`. */
type ReferencedKitIds = (string | undefined)[];

export function countChunkRows(records: Partial<BackupRecords>): number {
  return sumBy(Object.values(records), rows => rows.length);
}

export function listPhotoPaths({
  kit,
  manualPage,
}: Pick<BackupRecords, 'kit' | 'manualPage'>): string[] {
  return [
    ...kit.flatMap(row => row.coverUri ?? []),
    ...manualPage.flatMap(row => [row.imageUri, row.thumbnailUri]),
  ];
}

/**
 * Returns the name of a table with a row whose references do not all lead to one kit. A chunk holds
 * whole kits, so the check needs no other chunk in memory.
 */
export function findTableWithBrokenReference(records: BackupRecords): string | undefined {
  return Object.entries(resolveReferences(records)).find(([, rows]) =>
    rows.some(kitIds => kitIds.some(kitId => kitId === undefined || kitId !== kitIds[0])),
  )?.[0];
}

function resolveReferences(records: BackupRecords): Record<string, ReferencedKitIds[]> {
  const kits = new Map(records.kit.map(row => [row.id, row.id]));
  const runners = mapToKitIds(records.runner);
  const sections = mapToKitIds(records.section);
  const parts = mapToKitIds(records.part);
  const pages = mapToKitIds(records.manualPage);
  const steps = mapToKitIds(records.manualStep);
  const builds = mapToKitIds(records.build);
  const sectionParts = new Map(
    records.sectionPart.map(row => [getSectionPartKey(row), sections.get(row.sectionId)]),
  );
  const builtKitIds = new Set(builds.values());

  return {
    kit: records.kit.map(row => [
      builtKitIds.has(row.id) ? row.id : undefined,
      row.coverUri === null ? row.id : getPathKitId(row.coverUri),
    ]),
    runner: records.runner.map(row => [kits.get(row.kitId)]),
    section: records.section.map(row => [kits.get(row.kitId)]),
    part: records.part.map(row => [kits.get(row.kitId), runners.get(row.runnerId)]),
    sectionPart: records.sectionPart.map(row => [
      sections.get(row.sectionId),
      parts.get(row.partId),
    ]),
    manualPage: records.manualPage.map(row => [
      kits.get(row.kitId),
      getPathKitId(row.imageUri),
      getPathKitId(row.thumbnailUri),
    ]),
    manualStep: records.manualStep.map(row => [
      kits.get(row.kitId),
      sections.get(row.sectionId),
      pages.get(row.pageId),
    ]),
    manualStepPart: records.manualStepPart.map(row => [
      steps.get(row.stepId),
      sectionParts.get(getSectionPartKey(row)),
    ]),
    build: records.build.map(row => [
      kits.get(row.kitId),
      row.currentSectionId === null ? row.kitId : sections.get(row.currentSectionId),
      row.currentPageId === null ? row.kitId : pages.get(row.currentPageId),
    ]),
    sectionProgress: records.sectionProgress.map(row => [
      builds.get(row.buildId),
      sections.get(row.sectionId),
    ]),
    partProgress: records.partProgress.map(row => [
      builds.get(row.buildId),
      sectionParts.get(getSectionPartKey(row)),
    ]),
    partDefect: records.partDefect.map(row => [builds.get(row.buildId), parts.get(row.partId)]),
    batchSection: records.batchSection.map(row => [
      builds.get(row.buildId),
      sections.get(row.sectionId),
    ]),
  };
}

function mapToKitIds(rows: readonly { id: string; kitId: string }[]): Map<string, string> {
  return new Map(rows.map(row => [row.id, row.kitId]));
}

function getSectionPartKey({ sectionId, partId }: { sectionId: string; partId: string }): string {
  return `${sectionId}/${partId}`;
}

/** `path` has the form `kits/<kitId>/<fileName>`. */
function getPathKitId(path: string): string | undefined {
  return path.split('/')[1];
}
