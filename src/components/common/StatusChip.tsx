import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { type Tone, TONES } from '@/theme/tones';

import { Text } from './Text';

interface StatusChipProps {
  label: string;
  tone: Tone;
  style?: StyleProp<ViewStyle>;
}

export function StatusChip({ label, tone, style }: StatusChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    // Android loses the radius of a flattened view that gains a background later.
    <View
      collapsable={false}
      style={[styles.chip, { backgroundColor: colors[TONES[tone].fill] }, style]}
    >
      <Text variant="caption" color={TONES[tone].text} numberOfLines={1} isCentered isCompact>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.full },
});
