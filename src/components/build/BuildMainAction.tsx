import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { PrimaryButton } from '@/components/common/PrimaryButton';
import { countDoneSections } from '@/domain/progress';
import { type BuildData, useProgress } from '@/hooks/useBuild';
import { useBuildActions, useCompleteBuild } from '@/hooks/useBuildActions';

interface BuildMainActionProps extends Pick<BuildData, 'build'> {
  /** The button for a build that is under way and has sections left. */
  children: ReactNode;
}

/** The one next step for a build in any state. */
export function BuildMainAction({ build, children }: BuildMainActionProps): ReactNode {
  const navigation = useNavigation();
  const { startBuild, changeState } = useBuildActions();
  const completeBuild = useCompleteBuild();
  const { buildId, kitId, state, sectionCount } = build;
  const doneSectionCount = useProgress(buildId, countDoneSections);

  if (state === 'backlog') {
    return <PrimaryButton label="Start build" icon={Play} onPress={() => void startBuild(build)} />;
  }
  if (state === 'completed') {
    const reopen = (): void => changeState({ buildId, action: 'reopen' });
    return <PrimaryButton label="Reopen" icon={RotateCcw} onPress={reopen} />;
  }
  if (sectionCount === 0) {
    const editKit = (): void => navigation.navigate('KitEditor', { kitId });
    return <PrimaryButton label="Add part list" icon={ListPlus} onPress={editKit} />;
  }
  if (doneSectionCount === sectionCount) {
    const complete = (): void => completeBuild(buildId);
    return <PrimaryButton label="Mark completed" icon={Trophy} onPress={complete} />;
  }
  return children;
}
