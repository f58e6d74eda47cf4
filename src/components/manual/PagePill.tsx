import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/common/Text';
import { MANUAL_COLORS } from '@/theme/manualColors';
import { RADIUS, SPACING } from '@/theme/metrics';

interface PagePillProps {
  label: string;
  style: StyleProp<ViewStyle>;
}

/** A dark label that floats over a page, and lets touches through. */
export function PagePill({ label, style }: PagePillProps): ReactElement {
  return (
    <View style={[styles.pill, style]}>
      <Text variant="detail" color="onHero" isCentered isCompact>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + 1,
    borderRadius: RADIUS.lg,
    backgroundColor: MANUAL_COLORS.pill,
    pointerEvents: 'none',
  },
});
