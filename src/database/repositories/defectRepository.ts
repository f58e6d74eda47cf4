import type { Database } from '@/database/schema';
import type { BuildDefects, PartDefect } from '@/domain/partDefect';

export async function getDefects(database: Database, buildId: string): Promise<BuildDefects> {
  const rows = await database
    .selectFrom('partDefect')
    .select(['partId', 'kind', 'note'])
    .where('buildId', '=', buildId)
    .execute();
  return Object.fromEntries(rows.map(({ partId, ...defect }) => [partId, defect]));
}

export async function saveDefect(
  database: Database,
  buildId: string,
  partId: string,
  defect: PartDefect,
): Promise<void> {
  await database
    .insertInto('partDefect')
    .values({ buildId, partId, ...defect })
    .onConflict(conflict => conflict.doUpdateSet(defect))
    .execute();
}

export async function deleteDefect(
  database: Database,
  buildId: string,
  partId: string,
): Promise<void> {
  await database
    .deleteFrom('partDefect')
    .where('buildId', '=', buildId)
    .where('partId', '=', partId)
    .execute();
}
