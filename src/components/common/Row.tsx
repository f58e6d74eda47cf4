import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme/metrics';

/** Lays its children out side by side. `isWrapping` lets them continue on the next line. */
export function Row({
  isWrapping,
  style,
  ...props
}: ViewProps & { isWrapping?: boolean }): ReactElement {
  return <View style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm, rowGap: SPACING.xs },
  wrapping: { flexWrap: 'wrap' },
});
