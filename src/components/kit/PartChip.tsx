import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { RunnerDot } from './RunnerBadge';

interface PartChipProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked'> {
  label: string;
  quantity?: number;
  runnerColour: string | null;
  isSelected?: boolean;
  /** Follows the label. */
  accessory?: ReactNode;
  onPress?(): void;
}

export function PartChip({
  label,
  quantity = 1,
  runnerColour,
  isSelected,
  accessory,
  ...props
}: PartChipProps): ReactElement {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.chip, props.onPress && styles.touchable, isSelected && styles.selected]}
      {...props}
    >
      <RunnerDot colour={runnerColour} />
      <Text variant="code" isCompact>
        {quantity > 1 ? `${label} ×${quantity}` : label}
      </Text>
      {accessory}
    </Container>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm - 2,
    paddingHorizontal: SPACING.md - 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surface,
  },
  touchable: { minHeight: TOUCH_TARGET },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
}));
