import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

/** Has the shape of a title and `rowCount` cards, so that nothing jumps when they arrive. */
export function CatalogSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <View style={[styles.line, styles.title]} />
      {range(rowCount).map(index => (
        <Card key={index} style={[styles.card, { opacity: 1 - index / rowCount }]}>
          <View style={styles.cover} />
          <View style={styles.texts}>
            <View style={[styles.line, styles.name]} />
            <View style={[styles.line, styles.details]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  skeleton: { flexShrink: 1, overflow: 'hidden', gap: SPACING.md, paddingTop: SPACING.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  cover: { width: 62, height: 62, borderRadius: RADIUS.md, backgroundColor: colors.track },
  texts: { flex: 1, gap: SPACING.md },
  line: { height: 14, borderRadius: RADIUS.full, backgroundColor: colors.track },
  title: { width: 96 },
  name: { width: '70%' },
  details: { width: '45%' },
}));
