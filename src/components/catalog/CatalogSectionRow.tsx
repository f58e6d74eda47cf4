import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardRow } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { RunnerDot } from '@/components/kit/RunnerBadge';
import { formatCount, joinDetails } from '@/domain/formatText';
import type { IndexedSection } from '@/domain/partIndex';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

const MAX_DOT_COUNT = 4;

interface CatalogSectionRowProps {
  section: IndexedSection;
  isLast: boolean;
}

export function CatalogSectionRow({ section, isLast }: CatalogSectionRowProps): ReactElement {
  const styles = useStyles();
  const colours = uniq(section.runners.map(runner => runner.colour)).slice(0, MAX_DOT_COUNT);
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
      <Row style={styles.dots}>
        {colours.map(colour => (
          <RunnerDot key={colour} colour={colour} />
        ))}
      </Row>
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
  dots: { columnGap: SPACING.xs },
}));
