import { useQueryClient } from '@tanstack/react-query';

import { applyManualMove } from '@/database/repositories/manualOrderRepository';
import type { Manual } from '@/domain/kit';
import { type ManualMove, reorderManual } from '@/domain/manual/reorderManual';
import { changeKitFiles } from '@/services/kitFiles';

import { kitKeys } from './useKit';
import { useLocalMutation } from './useLocalMutation';

/** Returns a function that reorders at once, so that a dropped row does not jump back first. */
export function useMoveInManual(kitId: string): (move: ManualMove) => void {
  const queryClient = useQueryClient();
  const { mutate } = useLocalMutation({
    write: (services, move: ManualMove) =>
      changeKitFiles(services, kitId, () => applyManualMove(services.database, kitId, move)),
    failureTitle: 'Couldn’t save the new order',
  });
  return move => {
    const queryKey = kitKeys.manual(kitId);
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Manual>(queryKey, manual => manual && reorderManual(manual, move));
    mutate(move);
  };
}
