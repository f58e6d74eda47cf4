import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Text } from './Text';

export function SectionTitle({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <Text role="heading" variant="heading" style={styles.title}>
      {title}
      {detail !== undefined && <Text color="textSecondary">{` · ${detail}`}</Text>}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.xs },
});
