import { subDays } from 'date-fns';
import { v7 as createId } from 'uuid';

import { addKit } from '@/database/repositories/kitRepository';
import { updatePartProgress } from '@/database/repositories/progressRepository';
import type { Database } from '@/database/schema';
import { assignNewIds } from '@/domain/assignNewIds';
import type { BuildState } from '@/domain/build';
import { getRequired } from '@/domain/getRequired';
import { createPartIndex, type PartEntry, type PartIndex } from '@/domain/partIndex';

import { createKitDefinition, type KitOutline } from './createKitDefinition';

export interface BuildOutline extends KitOutline {
  state?: BuildState;
  /** The parts of this many sections, from the first, are cut and cleaned. */
  doneSectionCount?: number;
  daysSinceStart?: number;
  /** For a completed build, this is the number of days since its completion. */
  daysSinceActivity?: number;
}

export interface SeededBuild {
  kitId: string;
  buildId: string;
  partIndex: PartIndex;
  getSectionId(sectionName: string): string;
  getEntry(sectionName: string, label: string): PartEntry;
}

/** Stores a kit with a build in any state. */
export async function seedBuild(database: Database, outline: BuildOutline): Promise<SeededBuild> {
  const {
    state = 'backlog',
    doneSectionCount = 0,
    daysSinceStart = 8,
    daysSinceActivity = 0,
    ...kitOutline
  } = outline;
  const kitId = createId();
  const definition = assignNewIds(createKitDefinition(kitOutline));
  const partIndex = createPartIndex(definition);
  const getTimestamp = (dayCount: number): string => subDays(new Date(), dayCount).toISOString();

  await addKit(database, { ...definition, id: kitId, isCustom: definition.catalogId === null });
  const updateBuild = database.updateTable('build').where('kitId', '=', kitId).returning('id');
  const { id: buildId } = await updateBuild
    .set({ state: state === 'backlog' ? state : 'in_progress' })
    .executeTakeFirstOrThrow();

  if (state !== 'backlog') {
    const targets = partIndex.sections.slice(0, doneSectionCount).flatMap(({ entries }) => entries);
    await updatePartProgress(database, buildId, { targets, flag: 'cut', value: true });
    await updatePartProgress(database, buildId, { targets, flag: 'cleaned', value: true });
    await updateBuild
      .set({
        state,
        currentSectionId: doneSectionCount > 0 ? partIndex.sections[doneSectionCount]?.id : null,
        startedAt: getTimestamp(daysSinceStart),
        lastActiveAt: getTimestamp(daysSinceActivity),
        completedAt: state === 'completed' ? getTimestamp(daysSinceActivity) : null,
      })
      .execute();
  }

  const sectionsByName = new Map(partIndex.sections.map(section => [section.name, section]));
  return {
    kitId,
    buildId,
    partIndex,
    getSectionId: sectionName => getRequired(sectionsByName, sectionName).id,
    getEntry: (sectionName, label) => {
      const { entries } = getRequired(sectionsByName, sectionName);
      return getRequired(new Map(entries.map(entry => [entry.label, entry])), label);
    },
  };
}
