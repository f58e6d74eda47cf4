import CheckCheck from 'lucide-react-native/icons/check-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { SectionStateChip } from '@/components/build/SectionStateChip';
import type { IndexedSection } from '@/domain/partIndex';
import { getSectionProgress, isPartDone } from '@/domain/progress';
import { type BuildData, useProgress } from '@/hooks/useBuild';
import type { ProgressActions } from '@/hooks/useProgressActions';

import { ChecklistToolbar } from './ChecklistToolbar';

interface SectionToolbarProps extends Pick<BuildData, 'build'> {
  section: IndexedSection;
  actions: ProgressActions;
}

export function SectionToolbar({ build, section, actions }: SectionToolbarProps): ReactElement {
  const { id: sectionId, entries } = section;
  const { state, areAllPartsDone } = useProgress(build.buildId, progress => ({
    state: getSectionProgress(progress, sectionId).state,
    areAllPartsDone: entries.length > 0 && entries.every(entry => isPartDone(progress, entry)),
  }));
  const canTakeBack = state === 'done' && !areAllPartsDone;

  return (
    <ChecklistToolbar
      build={build}
      sections={[section]}
      actions={actions}
      status={<SectionStateChip state={state} />}
      secondButton={{
        label: canTakeBack ? 'Mark not done' : 'Mark section done',
        icon: canTakeBack ? Undo2 : CheckCheck,
        disabled: state === 'done' && areAllPartsDone,
        onPress: () => actions.markSectionDone(sectionId, !canTakeBack),
      }}
    />
  );
}
