import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  correctBuildDate,
  type DateCorrection,
  getKitNotes,
  updateKitNotes,
} from '@/database/repositories/kitDetailsRepository';
import type { PhotoSource } from '@/platform/PhotoPicker';
import { deleteCoverPhoto, storeCoverPhoto } from '@/services/photos/coverPhoto';
import { withTemporaryDirectory } from '@/services/temporaryDirectory';
import { requestConfirmation } from '@/stores/useOverlayStore';

import { pickPhotos } from './photoImport';
import { LOCAL_KEY } from './queryClient';
import { useLocalMutation } from './useLocalMutation';
import { useServices } from './useServices';

const kitDetailsKeys = {
  notes: (kitId: string) => [...LOCAL_KEY, 'notes', kitId] as const,
};

export function useKitNotes(kitId: string): UseQueryResult<string> {
  const { database } = useServices();
  return useQuery({
    queryKey: kitDetailsKeys.notes(kitId),
    queryFn: () => getKitNotes(database, kitId),
  });
}

export function useSaveKitNotes(kitId: string): UseMutationResult<void, Error, string> {
  return useLocalMutation({
    write: ({ database }, notes: string) => updateKitNotes(database, kitId, notes),
    failureTitle: 'Couldn’t save your notes',
    getStaleKeys: () => [kitDetailsKeys.notes(kitId)],
  });
}

export function useCorrectBuildDate(buildId: string): (correction: DateCorrection) => void {
  return useLocalMutation({
    write: ({ database }, correction: DateCorrection) =>
      correctBuildDate(database, buildId, correction),
    failureTitle: 'Couldn’t save the date',
  }).mutate;
}

interface CoverActions {
  isPending: boolean;
  pickCover(source: PhotoSource): void;
  removeCover(): Promise<void>;
}

export function useCoverActions(kitId: string): CoverActions {
  const selection = useLocalMutation({
    write: (services, source: PhotoSource) =>
      withTemporaryDirectory(services, async targetDirectory => {
        const [photo] = await pickPhotos(services, { source, selectionLimit: 1, targetDirectory });
        if (photo) await storeCoverPhoto(services, kitId, photo);
      }),
    failureTitle: 'Couldn’t add the photo',
  });
  const removal = useLocalMutation({
    write: services => deleteCoverPhoto(services, kitId),
    failureTitle: 'Couldn’t remove the photo',
  });

  async function removeCover(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this photo?',
      message: 'The kit gets its drawn cover back.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return {
    isPending: selection.isPending || removal.isPending,
    pickCover: selection.mutate,
    removeCover,
  };
}
