import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardRow } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { RunnerDots } from '@/components/kit/RunnerDots';
import { formatCount, joinDetails } from '@/domain/formatText';
import type { IndexedSection } from '@/domain/partIndex';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

interface CatalogSectionRowProps {
  section: IndexedSection;
  isLast: boolean;
}

export function CatalogSectionRow({ section, isLast }: CatalogSectionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <CardRow accessible isFirst={section.sectionNo === 1} isLast={isLast} style={styles.row}>
      <View style={styles.number}>
        <Text variant="counter" color="textSecondary" isCompact>
          {section.sectionNo}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="subheading">{section.name}</Text>
        <Text variant="detail" color="textSecondary">
          {joinDetails(
            formatCount(section.totalQuantity, 'part'),
            formatCount(section.runners.length, 'runner'),
          )}
        </Text>
      </View>
      <RunnerDots runners={section.runners} />
    </CardRow>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  number: {
    minWidth: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1 },
}));
