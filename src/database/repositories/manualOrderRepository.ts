import { sql } from 'kysely';

import type { DatabaseTransaction } from '@/database/schema';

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
  await closeGaps(transaction, kitId, 'manualPage', 'pageNo');
  await closeGaps(transaction, kitId, 'manualStep', 'stepNo');
}

async function closeGaps(
  transaction: DatabaseTransaction,
  kitId: string,
  table: 'manualPage' | 'manualStep',
  column: 'pageNo' | 'stepNo',
): Promise<void> {
  await sql`
    update ${sql.table(table)} as target set ${sql.ref(column)} = ranked.rank
    from (
      select id, row_number() over (order by ${sql.ref(column)}, id) as rank
      from ${sql.table(table)} where kitId = ${kitId}
    ) as ranked
    where target.id = ranked.id and ${sql.ref(`target.${column}`)} <> ranked.rank
  `.execute(transaction);
}
