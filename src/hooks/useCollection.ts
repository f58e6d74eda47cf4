import type { UseQueryResult } from '@tanstack/react-query';

import { getKitDefinition } from '@/database/repositories/kitRepository';
import { listBuildSummaries } from '@/database/repositories/summaryRepository';
import type { BuildSummary } from '@/domain/buildSummary';
import { storeKitCopy } from '@/services/kitStorage';
import type { Services } from '@/services/Services';
import { showToast } from '@/stores/useOverlayStore';

import { runLongTask } from './runLongTask';
import { useCollectionQuery } from './useCollectionQuery';
import { useLocalMutation } from './useLocalMutation';

type SourceKit = Pick<BuildSummary, 'kitId' | 'isCustom'>;

export function useCollection(): UseQueryResult<BuildSummary[]> {
  return useCollectionQuery(['builds'], ({ database }) => listBuildSummaries(database));
}

/** Adds a kit to the backlog again, with its parts and manual but no progress, notes or cover. */
export function useDuplicateKit(): (kit: SourceKit) => void {
  return useLocalMutation({
    write: duplicateKit,
    failureTitle: 'Couldn’t copy the kit',
    onSuccess: () => showToast({ message: 'A fresh copy is in your backlog' }),
  }).mutate;
}

async function duplicateKit(services: Services, { kitId, isCustom }: SourceKit): Promise<string> {
  const definition = await getKitDefinition(services.database, kitId);
  const storeCopy = (): Promise<string> =>
    storeKitCopy(services, definition, { isCustom, fileMode: 'copy' });
  if (definition.pages.length === 0) return storeCopy();
  return runLongTask({ title: 'Copying the manual', isCancellable: false }, storeCopy);
}
