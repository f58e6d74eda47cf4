import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';

import type { BuildState } from '@/domain/build';
import { type MenuItem, showMenu } from '@/stores/useOverlayStore';

import type { BuildData } from './useBuild';
import { useBuildActions, useCompleteBuild } from './useBuildActions';

type ShowBuildMenu = (build: BuildData['build'], onDeleted?: () => void) => void;

/** Returns a function that opens the menu of everything a build's state allows. */
export function useBuildMenu(): ShowBuildMenu {
  const navigation = useNavigation();
  const { startBuild, changeState, resetBuild, deleteBuild } = useBuildActions();
  const completeBuild = useCompleteBuild();

  return (build, onDeleted) => {
    const { buildId, kitId } = build;
    const activeItems: MenuItem[] = [
      { label: 'Mark completed', icon: Trophy, onPress: () => completeBuild(buildId) },
      { label: 'Reset progress', icon: RotateCcw, onPress: () => void resetBuild(build) },
    ];
    const itemsByState: Record<BuildState, MenuItem[]> = {
      backlog: [{ label: 'Start build', icon: Play, onPress: () => void startBuild(build) }],
      in_progress: [
        { label: 'Pause', icon: Pause, onPress: () => changeState({ buildId, action: 'pause' }) },
        ...activeItems,
      ],
      paused: [
        { label: 'Unpause', icon: Play, onPress: () => changeState({ buildId, action: 'resume' }) },
        ...activeItems,
      ],
      completed: [
        {
          label: 'Reopen',
          icon: RotateCcw,
          onPress: () => changeState({ buildId, action: 'reopen' }),
        },
      ],
    };

    showMenu({
      title: build.name,
      items: [
        ...itemsByState[build.state],
        {
          label: 'Open manual',
          icon: BookOpen,
          onPress: () => navigation.navigate('Manual', { buildId }),
        },
        {
          label: 'Edit kit',
          icon: Pencil,
          onPress: () => navigation.navigate('KitEditor', { kitId }),
        },
        {
          label: 'Notes and photo',
          icon: NotebookPen,
          onPress: () => navigation.navigate('KitDetails', { buildId }),
        },
        {
          label: 'Delete',
          icon: Trash,
          isDestructive: true,
          onPress: () => void deleteBuild(build, onDeleted),
        },
      ],
    });
  };
}
