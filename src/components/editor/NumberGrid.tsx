import { range } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { LIMITS } from '@/domain/limits';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

const PART_NUMBERS = range(1, LIMITS.partNumber + 1);
const COLUMN_COUNT = 7;
const ROW_HEIGHT = 50;
/** Shows the numbers up to 42, and the edge of the next row as a sign that the grid scrolls. */
const VISIBLE_ROW_COUNT = 6.3;

export const MIN_GRID_WIDTH = COLUMN_COUNT * TOUCH_TARGET;

interface NumberHandlers {
  onAdd(number: number): void;
  onEdit(number: number): void;
}

interface NumberGridProps extends NumberHandlers {
  quantitiesByNumber: ReadonlyMap<number, number>;
  numbersUsedElsewhere: ReadonlySet<number>;
}

/** Filled numbers belong to the open section, and outlined numbers to another. */
export function NumberGrid({
  quantitiesByNumber,
  numbersUsedElsewhere,
  ...handlers
}: NumberGridProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.viewport} contentContainerStyle={styles.grid}>
      {PART_NUMBERS.map(number => (
        <NumberCell
          key={number}
          number={number}
          quantity={quantitiesByNumber.get(number) ?? 0}
          isUsedElsewhere={numbersUsedElsewhere.has(number)}
          {...handlers}
        />
      ))}
    </ScrollView>
  );
}

interface NumberCellProps extends NumberHandlers {
  number: number;
  quantity: number;
  isUsedElsewhere: boolean;
}

/** Knows nothing of the runner, so that choosing another renders only the cells that differ. */
const NumberCell = memo(function NumberCell({
  number,
  quantity,
  isUsedElsewhere,
  onAdd,
  onEdit,
}: NumberCellProps): ReactElement {
  const styles = useStyles();
  const isAdded = quantity > 0;
  const idleColor = isUsedElsewhere ? 'textSecondary' : 'text';
  const labelParts = [
    `Number ${number}`,
    isAdded && `${quantity} in this section`,
    isUsedElsewhere && 'used in another section',
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.cell}
      onPress={() => onAdd(number)}
      onLongPress={isAdded ? () => onEdit(number) : undefined}
    >
      <View style={[styles.circle, isUsedElsewhere && styles.outlined, isAdded && styles.filled]}>
        <Text variant="code" color={isAdded ? 'onInverse' : idleColor} isCompact>
          {number}
        </Text>
      </View>
      {quantity > 1 && (
        <View style={styles.badge}>
          <Text variant="badge" color="onAccent" isCompact>{`×${quantity}`}</Text>
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  viewport: { maxHeight: VISIBLE_ROW_COUNT * ROW_HEIGHT },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingBottom: SPACING.sm },
  // Rounded down, because seven exact sevenths can add up to more than the row.
  cell: { width: '14.28%', height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: '90%',
    maxWidth: TOUCH_TARGET,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
  },
  outlined: {
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  filled: { borderWidth: 0, backgroundColor: colors.inverse },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
}));
