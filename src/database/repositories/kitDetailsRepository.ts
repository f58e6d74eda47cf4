import type { Database } from '@/database/schema';
import {
  type BuildDateField,
  getAllowedRange,
  getCorrectedTimestamp,
  getDateFields,
} from '@/domain/collection/buildDates';
import { getNotesError } from '@/domain/collection/notes';
import { UserFacingError } from '@/domain/UserFacingError';

import { getBuild } from './buildRepository';

export interface DateCorrection {
  field: BuildDateField;
  /** Null makes the date unknown. */
  day: Date | null;
}

export async function getKitNotes(database: Database, kitId: string): Promise<string> {
  const query = database.selectFrom('kit').select('notes').where('id', '=', kitId);
  return (await query.executeTakeFirstOrThrow()).notes;
}

export async function updateKitNotes(
  database: Database,
  kitId: string,
  notes: string,
): Promise<void> {
  const error = getNotesError(notes);
  if (error !== null) throw new UserFacingError(error);
  await database.updateTable('kit').set({ notes }).where('id', '=', kitId).execute();
}

export async function updateKitCover(
  database: Database,
  kitId: string,
  coverUri: string | null,
): Promise<void> {
  await database.updateTable('kit').set({ coverUri }).where('id', '=', kitId).execute();
}

export function correctBuildDate(
  database: Database,
  buildId: string,
  { field, day }: DateCorrection,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const build = await getBuild(transaction, buildId);
    if (!getDateFields(build).includes(field)) {
      throw new Error(`Build field=${field} cannot be set in state=${build.state}`);
    }
    const timestamp = day && getCorrectedTimestamp(day, getAllowedRange(build, field, new Date()));
    await transaction
      .updateTable('build')
      .set(field, timestamp)
      .where('id', '=', buildId)
      .execute();
  });
}
