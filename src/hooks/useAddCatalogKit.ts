import { useCallback, useRef } from 'react';

import { getOwnedCatalogIds } from '@/database/repositories/ownedKitRepository';
import type { CatalogSummary } from '@/domain/catalog';
import { UserFacingError } from '@/domain/UserFacingError';
import { addCatalogKit, type AddedKit } from '@/services/catalog/addCatalogKit';
import { TaskCancelledError } from '@/services/LongTask';
import type { Services } from '@/services/Services';
import { requestConfirmation, showDialog, showToast } from '@/stores/useOverlayStore';

import { runLongTask } from './runLongTask';
import { useLocalMutation } from './useLocalMutation';

const FAILURE_TITLE = 'Couldn’t add the kit';

/** Returns a function that adds a kit to the backlog. It ignores calls while one is running. */
export function useAddCatalogKit(): (summary: CatalogSummary) => void {
  // `isPending` changes only with the next render, which a double tap can precede.
  const isRunning = useRef(false);
  const { mutate } = useLocalMutation({
    write: confirmAndAddKit,
    failureTitle: FAILURE_TITLE,
    onSuccess: reportAddedKit,
  });

  return useCallback(
    summary => {
      if (isRunning.current) return;
      isRunning.current = true;
      mutate(summary, { onSettled: () => (isRunning.current = false) });
    },
    [mutate],
  );
}

async function confirmAndAddKit(services: Services, summary: CatalogSummary): Promise<AddedKit> {
  const ownedIds = await getOwnedCatalogIds(services.database);
  if (ownedIds.has(summary.catalogId)) {
    await confirmOrCancel({
      title: 'Already in collection',
      message: `You already have ${summary.name}. A second copy keeps its own progress.`,
      confirmLabel: 'Add anyway',
    });
  }
  return addKitWithRetry(services, summary);
}

async function addKitWithRetry(services: Services, summary: CatalogSummary): Promise<AddedKit> {
  try {
    return await runLongTask({ title: `Adding ${summary.name}`, isCancellable: true }, task =>
      addCatalogKit(services, summary.catalogId, task),
    );
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    void services.logger.logProblem(`Adding catalogId=${summary.catalogId} failed`, error);
    await confirmOrCancel({ title: FAILURE_TITLE, message: error.message, confirmLabel: 'Retry' });
    return addKitWithRetry(services, summary);
  }
}

async function confirmOrCancel(request: Parameters<typeof requestConfirmation>[0]): Promise<void> {
  if (!(await requestConfirmation(request))) throw new TaskCancelledError();
}

function reportAddedKit({ isIncomplete }: AddedKit, { name }: CatalogSummary): void {
  if (isIncomplete) {
    void showDialog({
      title: 'This kit is incomplete',
      message: `${name} is in your backlog, but some of its catalog data was damaged and left out. Compare it with your paper manual, and edit the kit to fill the gaps.`,
    });
  } else {
    showToast({ message: `${name} added to backlog` });
  }
}
