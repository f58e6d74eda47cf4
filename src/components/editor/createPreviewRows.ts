import { formatCount, joinDetails } from '@/domain/formatText';
import { getTotalQuantity } from '@/domain/kitDraft/kitDraft';
import { labelParts } from '@/domain/kitDraft/partEdits';
import type { ListImportPlan } from '@/domain/kitDraft/planListImport';
import { sumQuantity } from '@/domain/partIndex';
import type { PartAmbiguity } from '@/domain/partList/types';

import { type PartChunk, splitIntoChunks } from './PartChipRow';

export type NoticeKind = 'summary' | 'problem' | 'omission';

export type PreviewRow =
  | { type: 'notice'; kind: NoticeKind; message: string }
  | ({ type: 'ambiguity' } & PartAmbiguity)
  | { type: 'section'; name: string; detail: string }
  | ({ type: 'parts' } & PartChunk);

function createNotice(kind: NoticeKind, message: string): PreviewRow {
  return { type: 'notice', kind, message };
}

function summarizePlan({ additions, newRunners }: ListImportPlan): string {
  const totals = joinDetails(
    formatCount(getTotalQuantity(additions), 'piece'),
    formatCount(additions.length, 'section'),
  );
  if (newRunners.length === 0) return totals;
  const codes = newRunners.map(runner => runner.code).join(', ');
  return `${totals}\n${formatCount(newRunners.length, 'new runner')}: ${codes}`;
}

/** Lists what needs the builder's attention before the parts that would be added. */
export function createPreviewRows(plan: ListImportPlan): PreviewRow[] {
  if (plan.refusal !== null) return [createNotice('problem', plan.refusal)];
  return [
    ...(plan.additions.length > 0 ? [createNotice('summary', summarizePlan(plan))] : []),
    ...plan.ambiguities.map((ambiguity): PreviewRow => ({ type: 'ambiguity', ...ambiguity })),
    ...plan.problems.map(({ lineNumber, message }) =>
      createNotice('problem', `Line ${lineNumber}: ${message}`),
    ),
    ...plan.emptySections.map(({ lineNumber, name }) =>
      createNotice('omission', `Line ${lineNumber}: “${name}” has no parts, and is left out.`),
    ),
    ...plan.skippedTitles.map(title =>
      createNotice('omission', `“${title}” is above the header, and is left out.`),
    ),
    ...plan.additions.flatMap(({ name, parts, isNew }): PreviewRow[] => [
      {
        type: 'section',
        name,
        detail: joinDetails(formatCount(sumQuantity(parts), 'piece'), isNew && 'new'),
      },
      ...splitIntoChunks(labelParts(parts, plan.result.runners)).map((partChunk): PreviewRow => ({
        type: 'parts',
        ...partChunk,
      })),
    ]),
  ];
}
