import type { Database } from '@/database/schema';
import type { KitDraft } from '@/domain/kitDraft/kitDraft';

/** Without `kitId`, this finds the draft of a new kit. */
export function findDraftRow(
  database: Database,
  kitId: string | undefined,
): Promise<{ kitId: string; json: string } | undefined> {
  const query = database.selectFrom('kitDraft').select(['kitId', 'json']);
  if (kitId !== undefined) return query.where('kitId', '=', kitId).executeTakeFirst();
  return query
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('kit').select('id').whereRef('kit.id', '=', 'kitDraft.kitId'))),
    )
    .orderBy('updatedAt', 'desc')
    .executeTakeFirst();
}

export async function writeDraftRow(database: Database, draft: KitDraft): Promise<void> {
  await database
    .replaceInto('kitDraft')
    .values({
      kitId: draft.kitId,
      json: JSON.stringify(draft),
      updatedAt: new Date().toISOString(),
    })
    .execute();
}

export async function deleteDraftRow(database: Database, kitId: string): Promise<void> {
  await database.deleteFrom('kitDraft').where('kitId', '=', kitId).execute();
}
