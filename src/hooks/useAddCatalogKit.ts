import { useCallback, useRef } from 'react';

import { getOwnedCatalogIds } from '@/database/repositories/ownedKitRepository';
import type { CatalogSummary } from '@/domain/catalog';
import { addCatalogKit, type AddedKit } from '@/services/catalog/addCatalogKit';
import { TaskCancelledError } from '@/services/LongTask';
import type { Services } from '@/services/Services';
import { requestConfirmation, showDialog, showToast } from '@/stores/useOverlayStore';

import { runLongTask } from './runLongTask';
import { useLocalMutation } from './useLocalMutation';

/** Returns a function that adds a kit to the backlog. It ignores calls while one is running. */
export function useAddCatalogKit(): (summary: CatalogSummary) => void {
  // `isPending` changes only with the next render, which a double tap can precede.
  const isRunning = useRef(false);
  const { mutate } = useLocalMutation({
    write: confirmAndAddKit,
    failureTitle: "Couldn't add the kit",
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

async function confirmAndAddKit(
  services: Services,
  { catalogId, name }: CatalogSummary,
): Promise<AddedKit> {
  const ownedIds = await getOwnedCatalogIds(services.database);
  if (ownedIds.has(catalogId)) {
    const isConfirmed = await requestConfirmation({
      title: 'Already in collection',
      message: `You already have ${name}. A second copy keeps its own progress.`,
      confirmLabel: 'Add anyway',
    });
    if (!isConfirmed) throw new TaskCancelledError();
  }
  return runLongTask({ title: `Adding ${name}`, isCancellable: true }, task =>
    addCatalogKit(services, catalogId, task),
  );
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
