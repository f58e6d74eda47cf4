import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { ReorderableList } from '@/components/common/ReorderableList';
import { LIST_PADDING } from '@/components/common/ScrollContent';
import type { Manual } from '@/domain/kit';
import { useMoveInManual } from '@/hooks/useMoveInManual';
import { type MenuItem, showMenu } from '@/stores/useOverlayStore';
import { SPACING } from '@/theme/metrics';

import { ManualRow, type ManualRowContent } from './ManualRow';

/** The default of 21 screens would mount a hundred thumbnails. */
const RENDERED_SCREEN_COUNT = 5;

interface ManualOrderListProps<Item> {
  kitId: string;
  collection: keyof Manual;
  items: Item[];
  describeItem(item: Item): ManualRowContent;
  /** The menu's first entries. The moves and Delete follow them. */
  getMenuItems(item: Item): MenuItem[];
  /** A button before the menu button. */
  renderAction?(item: Item): ReactNode;
  /** Without it, a tap on a row opens the row's menu. */
  onOpen?(item: Item): void;
  onDelete(item: Item): void;
}

/** Lists pages or steps, which are reordered by dragging or through each row's menu. */
export function ManualOrderList<Item extends { id: string }>({
  kitId,
  collection,
  items,
  describeItem,
  getMenuItems,
  renderAction,
  onOpen,
  onDelete,
}: ManualOrderListProps<Item>): ReactElement {
  const moveInManual = useMoveInManual(kitId);

  function moveItem(fromIndex: number, toIndex: number): void {
    const item = items[fromIndex];
    if (item) moveInManual({ collection, id: item.id, targetNo: toIndex + 1 });
  }

  function showItemMenu(item: Item, index: number): void {
    const lastIndex = items.length - 1;
    const moves = [
      { label: 'Move to start', icon: ArrowUpToLine, toIndex: 0, isOffered: index > 1 },
      { label: 'Move up', icon: ArrowUp, toIndex: index - 1, isOffered: index > 0 },
      { label: 'Move down', icon: ArrowDown, toIndex: index + 1, isOffered: index < lastIndex },
      {
        label: 'Move to end',
        icon: ArrowDownToLine,
        toIndex: lastIndex,
        isOffered: index < lastIndex - 1,
      },
    ].filter(move => move.isOffered);
    showMenu({
      title: describeItem(item).title,
      items: [
        ...getMenuItems(item),
        ...moves.map(({ label, icon, toIndex }) => ({
          label,
          icon,
          onPress: () => moveItem(index, toIndex),
        })),
        { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => onDelete(item) },
      ],
    });
  }

  return (
    <ReorderableList
      data={items}
      keyExtractor={item => item.id}
      windowSize={RENDERED_SCREEN_COUNT}
      contentContainerStyle={LIST_PADDING}
      getItemName={item => describeItem(item).title}
      renderItem={({ item, index, handle }) => {
        const content = describeItem(item);
        const openMenu = (): void => showItemMenu(item, index);
        return (
          <Card style={styles.card}>
            <ManualRow
              {...content}
              style={styles.row}
              onPress={onOpen ? () => onOpen(item) : openMenu}
            />
            {renderAction?.(item)}
            <IconButton
              label={`${content.title} menu`}
              icon={Ellipsis}
              variant="plain"
              onPress={openMenu}
            />
            {handle}
          </Card>
        );
      }}
      onMove={moveItem}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.sm },
  row: { flex: 1, paddingRight: 0 },
});
