import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

const ACTION_WIDTH = 88;

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress(): void;
}

interface SwipeableRowProps {
  itemId: string;
  actions: SwipeAction[];
  /** Receives the function that closes this row, which is the same on every swipe. */
  onSwipeStart(closeRow: () => void): void;
  /** `isSwiped` is true from the start of a swipe until the row has closed again. */
  children(isSwiped: boolean): ReactNode;
}

/** A list row that reveals `actions` when it is swiped to the left. */
export function SwipeableRow({
  itemId,
  actions,
  onSwipeStart,
  children,
}: SwipeableRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedItemId, setSwipedItemId] = useState<string | null>(null);
  const [mountCount, setMountCount] = useState(0);
  const closeRow = useCallback(() => swipeableRef.current?.close(), []);
  const isSwiped = swipedItemId === itemId;

  // FlashList recycles rows, and an open one must not show its actions on another item. Only
  // that row is mounted anew: a key for each item would mount a Swipeable on every scroll step.
  if (swipedItemId !== null && !isSwiped) {
    setSwipedItemId(null);
    setMountCount(mountCount + 1);
  }

  return (
    <Swipeable
      key={mountCount}
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => {
        setSwipedItemId(itemId);
        onSwipeStart(closeRow);
      }}
      onSwipeableClose={() => setSwipedItemId(null)}
      renderRightActions={() => (
        <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
          {isSwiped &&
            actions.map(action => (
              <ActionButton key={action.label} {...action} onDone={closeRow} />
            ))}
        </View>
      )}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

function ActionButton({
  label,
  icon,
  isDestructive,
  onPress,
  onDone,
}: SwipeAction & { onDone(): void }): ReactElement {
  const styles = useStyles();
  const color = isDestructive ? 'onAccent' : 'onInverse';
  return (
    <Touchable
      aria-label={label}
      style={[styles.action, isDestructive && styles.destructiveAction]}
      onPress={() => {
        onDone();
        onPress();
      }}
    >
      <Icon icon={icon} color={color} />
      <Text variant="caption" color={color} isCentered isCompact>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { borderRadius: RADIUS.md },
  actions: { flexDirection: 'row' },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.inverse,
  },
  destructiveAction: { backgroundColor: colors.accent },
}));
