import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING, TOUCH_TARGET } from '@/theme/metrics';

import { DoubleRule } from './DoubleRule';
import { Text } from './Text';

/** `children` are the header's `IconButton`s. */
export function TabHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Text role="heading" variant="display" numberOfLines={1} isCompact style={styles.title}>
          {title}
        </Text>
        {children}
      </View>
      <DoubleRule />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1 },
});
