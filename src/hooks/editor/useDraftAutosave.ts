import { useEffect, useMemo, useRef } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { writeDraftRow } from '@/database/repositories/kitDraftRepository';
import { reportFailure } from '@/hooks/reportFailure';
import { useServices } from '@/hooks/useServices';
import { discardKitDraft } from '@/services/kitDraft/draftStorage';
import type { Services } from '@/services/Services';
import { hasUnsavedChanges, useKitDraftStore } from '@/stores/useKitDraftStore';

/** Keeps the write out of the frame that answers a tap or a keystroke. */
const WRITE_DELAY_MS = 200;
const MAX_WRITE_DELAY_MS = 1_000;

export interface DraftAutosave {
  /**
   * Writes what is pending, and then runs an operation that ends the editing. Nothing is written
   * afterwards unless the operation fails, so a late write cannot bring a deleted draft back.
   */
  finishWith(operation: () => Promise<void>): Promise<void>;
}

/** Stores the open draft, or deletes the stored one if nothing is changed. */
export function persistDraft(services: Services): Promise<void> {
  const state = useKitDraftStore.getState();
  return hasUnsavedChanges(state)
    ? writeDraftRow(services.database, state.draft)
    : discardKitDraft(services, state.draft.kitId);
}

/** Stores the draft shortly after each change, and at once when the app leaves the foreground. */
export function useDraftAutosave(): DraftAutosave {
  const services = useServices();
  const isFinished = useRef(false);
  const scheduleWrite = useDebouncedCallback(
    async () => {
      if (isFinished.current) return;
      await persistDraft(services).catch(error =>
        reportFailure(services.logger, 'Couldn’t save your draft', error),
      );
    },
    WRITE_DELAY_MS,
    { maxWait: MAX_WRITE_DELAY_MS, flushOnExit: true },
  );

  useEffect(() => {
    const unsubscribe = useKitDraftStore.subscribe(() => void scheduleWrite());
    const subscription = AppState.addEventListener('change', () => void scheduleWrite.flush());
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [scheduleWrite]);

  return useMemo(
    () => ({
      async finishWith(operation) {
        const pendingWrite = scheduleWrite.flush();
        isFinished.current = true;
        try {
          await pendingWrite;
          await operation();
        } catch (error) {
          isFinished.current = false;
          throw error;
        }
      },
    }),
    [scheduleWrite],
  );
}
