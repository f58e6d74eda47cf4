import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useRef } from 'react';

import { LIST_PADDING } from '@/components/common/ScrollContent';
import { KitCardSeparator } from '@/components/kit/KitCard';
import type { BuildSummary } from '@/domain/buildSummary';
import { useBuildActions } from '@/hooks/useBuildActions';
import { useBuildMenu } from '@/hooks/useBuildMenu';

import { BuildCard } from './BuildCard';
import { SwipeableRow, type SwipeAction } from './SwipeableRow';

interface BuildListProps {
  builds: readonly BuildSummary[];
  header: ReactElement;
  /** The list returns to its top when this changes. */
  scrollResetKey: string;
  showsSegments?: boolean;
}

export function BuildList({
  builds,
  header,
  scrollResetKey,
  showsSegments = false,
}: BuildListProps): ReactElement {
  const navigation = useNavigation();
  const showBuildMenu = useBuildMenu();
  const { startBuild, deleteBuild } = useBuildActions();
  const listRef = useRef<FlashListRef<BuildSummary>>(null);
  const closeOpenRowRef = useRef<(() => void) | null>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function closeOpenRow(): void {
    closeOpenRowRef.current?.();
    closeOpenRowRef.current = null;
  }

  function getSwipeActions(build: BuildSummary): SwipeAction[] {
    const start = { label: 'Start build', icon: Play, onPress: () => void startBuild(build) };
    const deletion = {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => void deleteBuild(build),
    };
    return build.state === 'backlog' ? [start, deletion] : [deletion];
  }

  function renderRow({ item: build }: { item: BuildSummary }): ReactElement {
    return (
      <SwipeableRow
        itemId={build.buildId}
        actions={getSwipeActions(build)}
        onSwipeStart={closeRow => {
          if (closeOpenRowRef.current !== closeRow) closeOpenRow();
          closeOpenRowRef.current = closeRow;
        }}
      >
        {isSwiped => (
          <BuildCard
            build={build}
            showsSegment={showsSegments}
            onPress={() => {
              if (isSwiped) return;
              closeOpenRow();
              navigation.navigate('BuildDetail', { buildId: build.buildId });
            }}
            onMenuPress={() => {
              closeOpenRow();
              showBuildMenu(build);
            }}
          />
        )}
      </SwipeableRow>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={builds}
      keyExtractor={build => build.buildId}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ItemSeparatorComponent={KitCardSeparator}
      contentContainerStyle={LIST_PADDING}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onScrollBeginDrag={closeOpenRow}
    />
  );
}
