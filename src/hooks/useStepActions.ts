import type { UseMutationResult } from '@tanstack/react-query';

import {
  appendStep,
  deleteStep,
  replaceStep,
  type StepFields,
} from '@/database/repositories/manualStepRepository';
import type { ManualStep } from '@/domain/kit';
import { changeKitFiles } from '@/services/kitFiles';
import { requestConfirmation } from '@/stores/useOverlayStore';

import { useLocalMutation } from './useLocalMutation';

/** Replaces the step with `stepId`, or else adds a step at the end. */
export function useSaveStep(
  kitId: string,
  stepId: string | undefined,
): UseMutationResult<void, Error, StepFields> {
  return useLocalMutation({
    write: (services, fields: StepFields) =>
      changeKitFiles(services, kitId, () =>
        stepId === undefined
          ? appendStep(services.database, kitId, fields)
          : replaceStep(services.database, stepId, fields),
      ),
    failureTitle: 'Couldn’t save the step',
  });
}

/** Returns a function that asks, and then deletes a step. */
export function useDeleteStep(kitId: string): (step: ManualStep) => Promise<void> {
  const { mutate } = useLocalMutation({
    write: (services, stepId: string) =>
      changeKitFiles(services, kitId, () => deleteStep(services.database, kitId, stepId)),
    failureTitle: 'Couldn’t delete the step',
  });
  return async step => {
    const isConfirmed = await requestConfirmation({
      title: `Delete step ${step.stepNo}?`,
      message: 'Its page and your ticks stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) mutate(step.id);
  };
}
