import { useNavigation } from '@react-navigation/native';

import { applyBuildAction } from '@/database/repositories/buildRepository';
import { resetProgress } from '@/database/repositories/progressRepository';
import { type BuildAction, EmptySectionsError } from '@/domain/build';
import type { BuildSummary } from '@/domain/buildSummary';
import { deleteKit } from '@/services/kitStorage';
import type { Services } from '@/services/Services';
import { requestConfirmation, showDialog, showToast } from '@/stores/useOverlayStore';

import { useLocalMutation } from './useLocalMutation';

export type BuildTarget = Pick<BuildSummary, 'buildId' | 'kitId' | 'name' | 'sectionCount'>;

export interface BuildActions {
  startBuild(build: BuildTarget): Promise<void>;
  changeState(request: { buildId: string; action: 'pause' | 'resume' | 'reopen' }): void;
  resetBuild(build: BuildTarget): Promise<void>;
  /** `onDeleted` runs before the screens read the collection again. */
  deleteBuild(build: BuildTarget, onDeleted?: () => void): Promise<void>;
}

const STATE_CHANGE_MESSAGES = {
  pause: 'Build paused',
  resume: 'Build resumed',
  reopen: 'Build reopened',
} satisfies Partial<Record<BuildAction, string>>;

/** The actions on a whole build, each with its confirmation and its feedback. */
export function useBuildActions(): BuildActions {
  const startBuild = useStartBuild();

  const stateChange = useLocalMutation({
    write: ({ database }, { buildId, action }: Parameters<BuildActions['changeState']>[0]) =>
      applyBuildAction(database, buildId, action),
    failureTitle: 'Couldn’t update the build',
    onSuccess: (_result, { action }) => showToast({ message: STATE_CHANGE_MESSAGES[action] }),
  });
  const reset = useLocalMutation({
    write: ({ database }, buildId: string) => resetProgress(database, buildId),
    failureTitle: 'Couldn’t reset the progress',
    onSuccess: () => showToast({ message: 'Progress reset' }),
  });
  const deletion = useLocalMutation({
    write: (services, { kitId }: { kitId: string; onDeleted?: () => void }) =>
      deleteKit(services, kitId),
    failureTitle: 'Couldn’t delete the kit',
    onSuccess: (_result, { onDeleted }) => {
      onDeleted?.();
      showToast({ message: 'Kit deleted' });
    },
  });

  async function resetBuild({ buildId, name }: BuildTarget): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Reset progress?',
      message: `Every tick in ${name} is cleared. The kit, its photos and its flagged parts stay.`,
      confirmLabel: 'Reset progress',
      isDestructive: true,
    });
    if (isConfirmed) reset.mutate(buildId);
  }

  async function deleteBuild({ kitId, name }: BuildTarget, onDeleted?: () => void): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this kit?',
      message: `${name} is removed with its build, progress and photos. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ kitId, onDeleted });
  }

  return { startBuild, changeState: stateChange.mutate, resetBuild, deleteBuild };
}

/** Completes a build and opens its celebration on top of the Completed list. */
export function useCompleteBuild(): (buildId: string) => void {
  const navigation = useNavigation();
  return useLocalMutation({
    write: ({ database }, buildId: string) => applyBuildAction(database, buildId, 'complete'),
    failureTitle: 'Couldn’t complete the build',
    onSuccess: (_result, buildId) => {
      const params = { segment: 'completed' } as const;
      navigation.navigate('Tabs', { screen: 'Collection', params }, { pop: true });
      navigation.navigate('BuildCompleted', { buildId });
    },
  }).mutate;
}

function useStartBuild(): BuildActions['startBuild'] {
  const navigation = useNavigation();

  async function writeStart({ database }: Services, build: BuildTarget): Promise<void> {
    try {
      await applyBuildAction(database, build.buildId, 'start');
      navigation.navigate('BuildDetail', { buildId: build.buildId }, { pop: true });
    } catch (error) {
      if (!(error instanceof EmptySectionsError)) throw error;
      const shouldEdit = await requestConfirmation({
        title: 'Some sections are empty',
        message: error.message,
        confirmLabel: 'Edit kit',
      });
      if (shouldEdit) navigation.navigate('KitEditor', { kitId: build.kitId });
    }
  }

  const start = useLocalMutation({ write: writeStart, failureTitle: 'Couldn’t start the build' });

  return async build => {
    if (start.isPending) return;
    const choice = build.sectionCount > 0 ? 'start' : await askAboutMissingPartList(build.name);
    if (choice === 'edit') navigation.navigate('KitEditor', { kitId: build.kitId });
    if (choice === 'start') start.mutate(build);
  };
}

function askAboutMissingPartList(kitName: string): Promise<'edit' | 'start' | null> {
  return showDialog({
    title: 'No part list yet',
    message: `Add the parts of ${kitName} to tick them off as you build, or just track the build.`,
    choices: [
      { label: 'Add parts', value: 'edit' },
      { label: 'Start without parts', value: 'start' },
    ],
  });
}
