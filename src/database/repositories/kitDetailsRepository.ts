import type { Database } from '@/database/schema';

export async function getKitNotes(database: Database, kitId: string): Promise<string> {
  const query = database.selectFrom('kit').select('notes').where('id', '=', kitId);
  return (await query.executeTakeFirstOrThrow()).notes;
}
