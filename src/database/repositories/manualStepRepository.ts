import { sql } from 'kysely';
import { v7 as createId } from 'uuid';

import type { Database } from '@/database/schema';
import type { ManualStep } from '@/domain/kit';
import { LIMITS } from '@/domain/limits';
import { UserFacingError } from '@/domain/UserFacingError';

import { renumberManual } from './manualOrderRepository';
import { insertManual } from './manualRepository';

export type StepFields = Omit<ManualStep, 'id' | 'stepNo'>;

export function appendStep(database: Database, kitId: string, fields: StepFields): Promise<void> {
  return database.transaction().execute(async transaction => {
    const { stepCount } = await transaction
      .selectFrom('manualStep')
      .select(sql<number>`count(*)`.as('stepCount'))
      .where('kitId', '=', kitId)
      .executeTakeFirstOrThrow();
    if (stepCount >= LIMITS.manualStepCount) {
      throw new UserFacingError(`A manual can have up to ${LIMITS.manualStepCount} steps.`);
    }
    const step = { ...fields, id: createId(), stepNo: stepCount + 1 };
    await insertManual(transaction, kitId, { pages: [], steps: [step] });
  });
}

/** The step keeps its id and its number. */
export function replaceStep(database: Database, stepId: string, fields: StepFields): Promise<void> {
  return database.transaction().execute(async transaction => {
    const { kitId, stepNo } = await transaction
      .deleteFrom('manualStep')
      .where('id', '=', stepId)
      .returning(['kitId', 'stepNo'])
      .executeTakeFirstOrThrow();
    const step = { ...fields, id: stepId, stepNo };
    await insertManual(transaction, kitId, { pages: [], steps: [step] });
  });
}

export function deleteStep(database: Database, kitId: string, stepId: string): Promise<void> {
  return database.transaction().execute(async transaction => {
    await transaction.deleteFrom('manualStep').where('id', '=', stepId).execute();
    await renumberManual(transaction, kitId);
  });
}
