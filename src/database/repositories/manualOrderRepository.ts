import { type RawBuilder, sql } from 'kysely';

import type { Database, DatabaseTransaction } from '@/database/schema';
import type { ManualMove } from '@/domain/manual/reorderManual';

const NUMBERED_TABLES = {
  pages: { table: 'manualPage', column: 'pageNo' },
  steps: { table: 'manualStep', column: 'stepNo' },
} as const;

/** The build's `currentStepNo` follows its step. */
export function applyManualMove(
  database: Database,
  kitId: string,
  { collection, id, targetNo }: ManualMove,
): Promise<void> {
  const { table, column } = NUMBERED_TABLES[collection];
  return database.transaction().execute(async transaction => {
    const { sourceNo } = await transaction
      .selectFrom(table)
      .select(sql.ref<number>(column).as('sourceNo'))
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    await transaction
      .updateTable(table)
      .set({ [column]: shiftNumber(column, sourceNo, targetNo) })
      .where('kitId', '=', kitId)
      .execute();
    if (collection === 'steps') {
      await transaction
        .updateTable('build')
        .set({ currentStepNo: shiftNumber('currentStepNo', sourceNo, targetNo) })
        .where('kitId', '=', kitId)
        .execute();
    }
  });
}

/** Maps `sourceNo` to `targetNo`, and shifts the numbers between them by one. */
function shiftNumber(column: string, sourceNo: number, targetNo: number): RawBuilder<number> {
  const value = sql.ref(column);
  return sql`case
    when ${value} = ${sourceNo} then ${targetNo}
    when ${value} between ${sourceNo} and ${targetNo} then ${value} - 1
    when ${value} between ${targetNo} and ${sourceNo} then ${value} + 1
    else ${value}
  end`;
}

/**
 * Closes the gaps that deletions leave in `pageNo` and `stepNo`. The build's `currentStepNo`
 * follows its step. If that step was deleted, it moves to the next one, or else to the last.
 */
export async function renumberManual(
  transaction: DatabaseTransaction,
  kitId: string,
): Promise<void> {
  // Runs first, because it compares `currentStepNo` with the previous step numbers.
  await sql`
    update build set currentStepNo = (
      select nullif(min(count(*), 1 + count(*) filter (where stepNo < build.currentStepNo)), 0)
      from manualStep where kitId = ${kitId}
    )
    where kitId = ${kitId} and currentStepNo is not null
  `.execute(transaction);
  await closeGaps(transaction, kitId, 'pages');
  await closeGaps(transaction, kitId, 'steps');
}

async function closeGaps(
  transaction: DatabaseTransaction,
  kitId: string,
  collection: keyof typeof NUMBERED_TABLES,
): Promise<void> {
  const { table, column } = NUMBERED_TABLES[collection];
  await sql`
    update ${sql.table(table)} as target set ${sql.ref(column)} = ranked.rank
    from (
      select id, row_number() over (order by ${sql.ref(column)}, id) as rank
      from ${sql.table(table)} where kitId = ${kitId}
    ) as ranked
    where target.id = ranked.id and ${sql.ref(`target.${column}`)} <> ranked.rank
  `.execute(transaction);
}
