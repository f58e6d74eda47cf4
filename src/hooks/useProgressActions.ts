import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';
import { useMemo } from 'react';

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
  getPartProgress,
  getSectionProgress,
  markSection,
  type PartFlag,
  type PartTarget,
} from '@/domain/progress';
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

/** The returned object keeps its identity across ticks, so that memoized rows can take it. */
export function useProgressActions({ build, partIndex }: BuildData): ProgressActions {
  const services = useServices();
  const queryClient = useQueryClient();
  const completeBuild = useCompleteBuild();
  const { buildId, name: kitName } = build;
  const readProgress = useProgressReader(buildId);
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
  const { buildId, partIndex } = context;
  const { database, device } = context.services;

  function setPartFlag(candidates: readonly PartTarget[], flag: PartFlag, value: boolean): void {
    const progress = context.readProgress();
    const targets = candidates.filter(target => getPartProgress(progress, target)[flag] !== value);
    const update = { targets, flag, value };
    if (targets.length === 0) return;
    void commitProgress(context, applyPartProgressUpdate(progress, partIndex, update), () =>
      updatePartProgress(database, buildId, update),
    );
    device.playLightHaptic();
  }

  function offerUndo(message: string, previous: BuildProgress, sectionIds: string[]): void {
    const snapshot = Object.fromEntries(
      sectionIds.map(id => [id, getSectionProgress(previous, id)]),
    );
    showUndoToast(message, () => {
      void commitProgress(context, { ...context.readProgress(), ...snapshot }, () =>
        restoreSectionProgress(database, buildId, snapshot),
      );
    });
  }

  return {
    togglePartFlag(targets, flag) {
      const progress = context.readProgress();
      const areAllTicked = targets.every(target => getPartProgress(progress, target)[flag]);
      setPartFlag(targets, flag, !areAllTicked);
    },

    markAllCut(targets) {
      const previous = context.readProgress();
      setPartFlag(targets, 'cut', true);
      const sectionIds = uniq(targets.map(target => target.sectionId));
      offerUndo('All parts marked cut', previous, sectionIds);
    },

    markSectionDone(sectionId, isDone) {
      const previous = context.readProgress();
      const section = markSection(getSectionProgress(previous, sectionId), isDone);
      void commitProgress(context, { ...previous, [sectionId]: section }, () =>
        setSectionDone(database, buildId, sectionId, isDone),
      );
      if (isDone) offerUndo('Section marked done', previous, [sectionId]);
    },
  };
}

/** Shows `progress` at once and then stores it. A failure returns to the stored state. */
async function commitProgress(
  context: ProgressContext,
  progress: BuildProgress,
  write: () => Promise<void>,
): Promise<void> {
  const { queryClient, services, buildId } = context;
  const queryKey = buildKeys.progress(buildId);
  const wasAllDone = areAllSectionsDone(context, context.readProgress());

  // A read that started before this write would overwrite it, so the read is repeated afterwards.
  const wasReading = queryClient.isFetching({ queryKey }) > 0;
  if (wasReading) void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, progress);
  hideUndoToast();

  try {
    await write();
  } catch (error) {
    reportFailure(services.logger, "Couldn't save that change", error);
    await queryClient.invalidateQueries({ queryKey });
    return;
  }
  if (wasReading) await queryClient.invalidateQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey: COLLECTION_KEY });

  if (!wasAllDone && areAllSectionsDone(context, progress)) await offerCompletion(context);
}

function areAllSectionsDone({ partIndex }: ProgressContext, progress: BuildProgress): boolean {
  return countDoneSections(progress) === partIndex.sections.length;
}

async function offerCompletion(context: ProgressContext): Promise<void> {
  // A later tap may have unticked a part while the write was pending.
  if (!areAllSectionsDone(context, context.readProgress())) return;
  hideUndoToast();
  const isConfirmed = await requestConfirmation({
    title: 'Complete this build?',
    message: `${context.kitName} is at 100%. Every section is done.`,
    confirmLabel: 'Complete build',
    dismissLabel: 'Not yet',
  });
  if (isConfirmed) context.completeBuild(context.buildId);
}
