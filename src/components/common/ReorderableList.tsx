import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type ReactElement, type Ref, useMemo } from 'react';
import { type FlatList, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import DraggableList, {
  type ReorderableListProps as DraggableListProps,
  useReorderableDrag,
} from 'react-native-reorderable-list';

import { DURATION_MS, SPACING, TOUCH_TARGET } from '@/theme/metrics';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ReorderableRow<Item> {
  item: Item;
  index: number;
  /** The row's drag handle, which the row places where it fits. */
  handle: ReactElement;
}

interface ReorderableListProps<Item> extends Omit<
  DraggableListProps<Item>,
  'renderItem' | 'onReorder' | 'panGesture'
> {
  ref?: Ref<FlatList<Item>>;
  /** Names an item in its handle's label, "Reorder <name>". */
  getItemName(item: Item, index: number): string;
  renderItem(row: ReorderableRow<Item>): ReactElement;
  onMove(fromIndex: number, toIndex: number): void;
}

/** A virtualized list whose rows are dragged by a handle, or moved by screen-reader actions. */
export function ReorderableList<Item>({
  getItemName,
  renderItem,
  onMove,
  ...props
}: ReorderableListProps<Item>): ReactElement {
  // Horizontal movement is left to the system's back gesture.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-SPACING.xs, SPACING.xs]), []);
  return (
    <DraggableList
      keyboardShouldPersistTaps="handled"
      panGesture={panGesture}
      renderItem={({ item, index }) =>
        renderItem({
          item,
          index,
          handle: (
            <DragHandle
              name={getItemName(item, index)}
              index={index}
              itemCount={props.data.length}
              onMove={onMove}
            />
          ),
        })
      }
      onReorder={({ from, to }) => onMove(from, to)}
      {...props}
    />
  );
}

interface DragHandleProps {
  name: string;
  index: number;
  itemCount: number;
  onMove(fromIndex: number, toIndex: number): void;
}

function DragHandle({ name, index, itemCount, onMove }: DragHandleProps): ReactElement {
  const startDrag = useReorderableDrag();
  const actions = [
    { name: 'moveUp', label: 'Move up', toIndex: index - 1 },
    { name: 'moveDown', label: 'Move down', toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < itemCount);
  return (
    <Touchable
      aria-label={`Reorder ${name}`}
      accessibilityActions={actions}
      testID="drag-handle"
      style={styles.handle}
      onAccessibilityAction={({ nativeEvent }) => {
        const action = actions.find(candidate => candidate.name === nativeEvent.actionName);
        if (action) onMove(index, action.toIndex);
      }}
      // A drag that starts after the finger has lifted never ends, so a tap must not start one.
      delayLongPress={DURATION_MS.fast}
      onLongPress={startDrag}
    >
      <Icon icon={GripVertical} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
