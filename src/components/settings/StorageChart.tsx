import { sum } from 'es-toolkit';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { useStorageUsage } from '@/hooks/useSettings';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/ThemeContext';

const CATEGORIES = [
  { key: 'database', label: 'Database', color: 'accent' },
  { key: 'manuals', label: 'Manuals', color: 'infoText' },
  { key: 'cache', label: 'Cache', color: 'done' },
] as const;

const PENDING_SIZE = '…';

export function StorageChart(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: usage, isError, refetch } = useStorageUsage();

  if (isError) {
    return (
      <View style={styles.chart}>
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message="Couldn’t measure the storage."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      </View>
    );
  }

  const totalByteCount = usage ? sum(CATEGORIES.map(({ key }) => usage[key])) : 0;
  return (
    <View style={styles.chart}>
      <Row isWrapping style={styles.total}>
        <Text variant="display" isCompact>
          {usage ? prettyBytes(totalByteCount) : PENDING_SIZE}
        </Text>
        <Text color="textSecondary">on this phone</Text>
      </Row>
      <View aria-hidden style={[styles.bar, !usage && styles.emptyBar]}>
        {usage &&
          CATEGORIES.filter(({ key }) => usage[key] > 0).map(({ key, color }) => (
            <View
              key={key}
              style={[
                styles.segment,
                { flexGrow: usage[key] / totalByteCount, backgroundColor: colors[color] },
              ]}
            />
          ))}
      </View>
      <Row isWrapping style={styles.legend}>
        {CATEGORIES.map(({ key, label, color }) => (
          <View key={key} accessible testID={`storage-${key}`} style={styles.category}>
            <Row style={styles.categoryName}>
              <View style={[styles.dot, { backgroundColor: colors[color] }]} />
              <Text variant="detail" color="textSecondary">
                {label}
              </Text>
            </Row>
            <Text variant="subheading">{usage ? prettyBytes(usage[key]) : PENDING_SIZE}</Text>
          </View>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: { gap: SPACING.md, padding: SPACING.base },
  total: { alignItems: 'baseline' },
  bar: { height: 14, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: RADIUS.full },
  emptyBar: { backgroundColor: colors.track },
  segment: { flexBasis: SPACING.sm },
  legend: { rowGap: SPACING.sm },
  category: { flexGrow: 1 },
  categoryName: { columnGap: 6 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.full },
}));
