import { format, subYears } from 'date-fns';
import { sumBy } from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Card, Divider } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { GradeBadge } from '@/components/kit/GradeBadge';
import type { BuildSummary } from '@/domain/buildSummary';
import {
  countBuildsByGrade,
  getCompletionHistory,
  type MonthTotal,
} from '@/domain/collection/completionHistory';
import { formatCount } from '@/domain/formatText';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 44;
/** Keeps a single build from filling the whole height. */
const MIN_SCALE_BUILD_COUNT = 2;
/** A column is too narrow for a longer number. The description has every count. */
const MAX_LABELLED_BUILD_COUNT = 99;

/** Shows completed `builds` by month, a year at a time, and their totals by grade. */
export function CompletionChart({ builds }: { builds: readonly BuildSummary[] }): ReactElement {
  const styles = useStyles();
  const [yearOffset, setYearOffset] = useState(0);
  const { months, hasEarlierBuilds, undatedBuildCount } = useMemo(
    () => getCompletionHistory(builds, subYears(new Date(), yearOffset)),
    [builds, yearOffset],
  );
  const gradeTotals = useMemo(() => countBuildsByGrade(builds), [builds]);
  const periodBuildCount = sumBy(months, month => month.buildCount);

  return (
    <Card style={styles.card}>
      <Row>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" isCompact>
            {`${periodBuildCount} finished`}
          </Text>
          <Text variant="detail" color="textSecondary" isCompact>
            {formatPeriod(months)}
          </Text>
        </View>
        {(hasEarlierBuilds || yearOffset > 0) && (
          <View style={styles.stepper}>
            <IconButton
              label="Earlier months"
              icon={ChevronLeft}
              disabled={!hasEarlierBuilds}
              onPress={() => setYearOffset(yearOffset + 1)}
            />
            <IconButton
              label="Later months"
              icon={ChevronRight}
              disabled={yearOffset === 0}
              onPress={() => setYearOffset(yearOffset - 1)}
            />
          </View>
        )}
      </Row>
      <MonthBars months={months} />
      {undatedBuildCount > 0 && (
        <Text variant="detail" color="textSecondary" isCompact>
          {`Not shown: ${formatCount(undatedBuildCount, 'build')} without a date`}
        </Text>
      )}
      <Divider />
      <Row isWrapping style={styles.grades}>
        <Text variant="detail" color="textSecondary" isCompact>
          All time
        </Text>
        {gradeTotals.map(({ grade, buildCount }) => (
          <Row
            key={grade}
            accessible
            role="img"
            aria-label={`${grade}: ${formatCount(buildCount, 'build')} in total`}
          >
            <GradeBadge grade={grade} />
            <Text variant="label" isCompact>
              {buildCount}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

function formatPeriod(months: MonthTotal[]): string {
  return months
    .filter((_month, index) => index === 0 || index === months.length - 1)
    .map(({ month }) => format(month, 'MMM yyyy'))
    .join(' – ');
}

function describeMonths(months: MonthTotal[]): string {
  const descriptions = months
    .filter(({ buildCount }) => buildCount > 0)
    .map(({ month, buildCount }) => `${buildCount} in ${format(month, 'MMMM yyyy')}`);
  return `Builds by month: ${descriptions.join(', ') || 'none'}`;
}

function MonthBars({ months }: { months: MonthTotal[] }): ReactElement {
  const styles = useStyles();
  const scaleBuildCount = Math.max(MIN_SCALE_BUILD_COUNT, ...months.map(month => month.buildCount));
  const heightPerBuild = (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / scaleBuildCount;
  return (
    <View accessible role="img" aria-label={describeMonths(months)} style={styles.chart}>
      {months.map(({ month, buildCount }) => (
        <View key={month.getMonth()} style={styles.column}>
          {buildCount > 0 && scaleBuildCount <= MAX_LABELLED_BUILD_COUNT && (
            <Text variant="caption" numberOfLines={1} isCompact>
              {buildCount}
            </Text>
          )}
          <View
            style={[
              styles.bar,
              buildCount > 0 && styles.filledBar,
              { height: MIN_BAR_HEIGHT + buildCount * heightPerBuild },
            ]}
          />
          <Text variant="caption" color="textSecondary" isCompact>
            {format(month, 'MMMMM')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: SPACING.md, marginTop: SPACING.sm, padding: SPACING.md + 2 },
  titles: { flex: 1 },
  stepper: { flexDirection: 'row' },
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  bar: { width: '68%', borderRadius: RADIUS.xs, backgroundColor: colors.track },
  filledBar: { backgroundColor: colors.accent },
  grades: { columnGap: SPACING.md, rowGap: SPACING.sm },
}));
