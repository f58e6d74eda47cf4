import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';

import { type BuildState, isBuildActive } from '@/domain/build';
import { type MenuItem, showMenu } from '@/stores/useOverlayStore';

import type { BuildData } from './useBuild';
import { useBuildActions, useCompleteBuild } from './useBuildActions';
import { useDuplicateKit } from './useCollection';
import { useShareKit } from './useTransfer';

type MenuBuild = BuildData['build'];
type ShowBuildMenu = (build: MenuBuild, onDeleted?: () => void) => void;

/**
 * Returns a function that opens the menu of everything a build's state allows: first its next
 * states, then the kit's own items, and last the destructive ones.
 */
export function useBuildMenu(): ShowBuildMenu {
  const getStateItems = useStateItems();
  const getKitItems = useKitItems();
  const { resetBuild, deleteBuild } = useBuildActions();

  return (build, onDeleted) => {
    const items = [...getStateItems(build), ...getKitItems(build)];
    if (isBuildActive(build.state)) {
      const onPress = (): void => void resetBuild(build);
      items.push({ label: 'Reset progress', icon: RotateCcw, isDestructive: true, onPress });
    }
    const onPress = (): void => void deleteBuild(build, onDeleted);
    items.push({ label: 'Delete', icon: Trash, isDestructive: true, onPress });
    showMenu({ title: build.name, items });
  };
}

function useStateItems(): (build: MenuBuild) => MenuItem[] {
  const { startBuild, changeState } = useBuildActions();
  const completeBuild = useCompleteBuild();
  const duplicateKit = useDuplicateKit();

  return build => {
    const { buildId } = build;
    const completeItem = {
      label: 'Mark completed',
      icon: Trophy,
      onPress: () => completeBuild(buildId),
    };
    const itemsByState: Record<BuildState, MenuItem[]> = {
      backlog: [{ label: 'Start build', icon: Play, onPress: () => void startBuild(build) }],
      in_progress: [
        { label: 'Pause', icon: Pause, onPress: () => changeState({ buildId, action: 'pause' }) },
        completeItem,
      ],
      paused: [
        { label: 'Unpause', icon: Play, onPress: () => changeState({ buildId, action: 'resume' }) },
        completeItem,
      ],
      completed: [
        { label: 'Build again', icon: CopyPlus, onPress: () => duplicateKit(build) },
        {
          label: 'Reopen',
          icon: RotateCcw,
          onPress: () => changeState({ buildId, action: 'reopen' }),
        },
      ],
    };
    return itemsByState[build.state];
  };
}

function useKitItems(): (build: MenuBuild) => MenuItem[] {
  const navigation = useNavigation();
  const shareKit = useShareKit();

  return ({ buildId, kitId, name }) => [
    {
      label: 'Open manual',
      icon: BookOpen,
      onPress: () => navigation.navigate('Manual', { buildId }),
    },
    {
      label: 'Notes and photo',
      icon: NotebookPen,
      onPress: () => navigation.navigate('KitDetails', { buildId }),
    },
    { label: 'Edit kit', icon: Pencil, onPress: () => navigation.navigate('KitEditor', { kitId }) },
    { label: 'Share kit file', icon: Share2, onPress: () => shareKit({ kitId, name }) },
  ];
}
