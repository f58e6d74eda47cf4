import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({ label, role = 'button', isSelected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected === true}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text
          variant="label"
          color={isSelected ? 'accentText' : 'text'}
          numberOfLines={1}
          isCompact
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md - 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  selected: {
    paddingHorizontal: SPACING.md - 2,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.tint,
  },
}));
