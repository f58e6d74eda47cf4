import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import {
  restoreSectionProgress,
  setSectionDone,
  updatePartProgress,
} from '@/database/repositories/progressRepository';
import type { PartIndex } from '@/domain/partIndex';
import {
  applyPartProgressUpdate,
  type BuildProgress,
  countDoneSections,
  getSectionIds,
  getSectionProgress,
  markSection,
  type PartFlag,
  type PartProgressUpdate,
  type PartTarget,
} from '@/domain/progress';
import { createFlagUpdate, createToggleUpdate } from '@/domain/progressUpdates';
import type { Services } from '@/services/Services';
import { hideUndoToast, requestConfirmation, showUndoToast } from '@/stores/useOverlayStore';

import { COLLECTION_KEY } from './queryClient';
import { reportFailure } from './reportFailure';
import { type BuildData, buildKeys, useProgressReader } from './useBuild';
import { useCompleteBuild } from './useBuildActions';
import { useServices } from './useServices';

export interface ProgressActions {
  /** Unticks `targets` if they are all ticked, and otherwise ticks them all. */
  togglePartFlag(targets: readonly PartTarget[], flag: PartFlag): void;
  markAllCut(targets: readonly PartTarget[]): void;
  markSectionDone(sectionId: string, isDone: boolean): void;
}

interface ProgressContext {
  services: Services;
  queryClient: QueryClient;
  buildId: string;
  kitName: string;
  partIndex: PartIndex;
  /** Reads the cache instead of the last render, so that fast taps build on each other. */
  readProgress(): BuildProgress;
  completeBuild(buildId: string): void;
}

interface ProgressChange {
  progress: BuildProgress;
  write(): Promise<void>;
  offerUndo?(): void;
}

/** The returned object keeps its identity across ticks, so that memoized rows can take it. */
export function useProgressActions({ build, partIndex }: BuildData): ProgressActions {
  const services = useServices();
  const queryClient = useQueryClient();
  const completeBuild = useCompleteBuild();
  const { buildId, name: kitName } = build;
  const readProgress = useProgressReader(buildId);
  // An undo belongs to the list that offered it.
  useEffect(() => hideUndoToast, []);
  return useMemo(
    () =>
      createProgressActions({
        services,
        queryClient,
        buildId,
        kitName,
        partIndex,
        readProgress,
        completeBuild,
      }),
    [services, queryClient, buildId, kitName, partIndex, readProgress, completeBuild],
  );
}

function createProgressActions(context: ProgressContext): ProgressActions {
  const { buildId, partIndex, readProgress } = context;
  const { database, device } = context.services;

  function commitUpdate(update: PartProgressUpdate, offerUndo?: () => void): void {
    if (update.targets.length === 0) return;
    void commitChange(context, {
      progress: applyPartProgressUpdate(readProgress(), partIndex, update),
      write: () => updatePartProgress(database, buildId, update),
      offerUndo,
    });
    device.playLightHaptic();
  }

  /** Captures the sections as they are now, so it must be called before the change. */
  function prepareUndo(message: string, sectionIds: string[]): () => void {
    const snapshot = Object.fromEntries(
      sectionIds.map(id => [id, getSectionProgress(readProgress(), id)]),
    );
    const undo = (): void =>
      void commitChange(context, {
        progress: { ...readProgress(), ...snapshot },
        write: () => restoreSectionProgress(database, buildId, snapshot),
      });
    return () => showUndoToast(message, undo);
  }

  return {
    togglePartFlag(targets, flag) {
      const update = createToggleUpdate(readProgress(), targets, flag);
      const unticksSeveral = !update.value && update.targets.length > 1;
      const message = `Unticked in ${update.targets.length} sections`;
      commitUpdate(
        update,
        unticksSeveral ? prepareUndo(message, getSectionIds(update)) : undefined,
      );
    },

    markAllCut(targets) {
      const update = createFlagUpdate(readProgress(), { targets, flag: 'cut', value: true });
      commitUpdate(update, prepareUndo('All parts marked cut', getSectionIds(update)));
    },

    markSectionDone(sectionId, isDone) {
      const previous = readProgress();
      const section = markSection(getSectionProgress(previous, sectionId), isDone);
      void commitChange(context, {
        progress: { ...previous, [sectionId]: section },
        write: () => setSectionDone(database, buildId, sectionId, isDone),
        offerUndo: isDone ? prepareUndo('Section marked done', [sectionId]) : undefined,
      });
    },
  };
}

/** Shows the change at once and then stores it. A failure returns to the stored state. */
async function commitChange(
  context: ProgressContext,
  { progress, write, offerUndo }: ProgressChange,
): Promise<void> {
  const { queryClient, services, buildId } = context;
  const queryKey = buildKeys.progress(buildId);
  const finishesLastSection =
    areAllSectionsDone(context, progress) && !areAllSectionsDone(context, context.readProgress());

  // A read that started before this write would overwrite it, so the read is repeated afterwards.
  const wasReading = queryClient.isFetching({ queryKey }) > 0;
  if (wasReading) void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, progress);
  hideUndoToast();
  if (!finishesLastSection) offerUndo?.();

  try {
    await write();
  } catch (error) {
    reportFailure(services.logger, 'Couldn’t save that change', error);
    await queryClient.invalidateQueries({ queryKey });
    return;
  }
  if (wasReading) await queryClient.invalidateQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey: COLLECTION_KEY });

  if (finishesLastSection) await offerCompletion(context, offerUndo);
}

function areAllSectionsDone({ partIndex }: ProgressContext, progress: BuildProgress): boolean {
  return countDoneSections(progress) === partIndex.sections.length;
}

/** The undo waits for the answer, because it would expire while the dialog is open. */
async function offerCompletion(context: ProgressContext, offerUndo?: () => void): Promise<void> {
  // A later tap may have unticked a part while the write was pending.
  if (!areAllSectionsDone(context, context.readProgress())) return;
  const isConfirmed = await requestConfirmation({
    title: 'Complete this build?',
    message: `${context.kitName} is at 100%. Every section is done.`,
    confirmLabel: 'Complete build',
    dismissLabel: 'Not yet',
  });
  if (isConfirmed) context.completeBuild(context.buildId);
  else offerUndo?.();
}
