import { sumBy } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import type { BuildSummary } from '@/domain/buildSummary';
import {
  type CollectionSegment,
  groupBySegment,
  SEGMENT_LABELS,
  SEGMENTS,
} from '@/domain/collection/segments';
import { sortBuilds } from '@/domain/collection/sortBuilds';
import { formatCount, joinDetails } from '@/domain/formatText';
import { GUTTER, SPACING } from '@/theme/metrics';

import { BuildList } from './BuildList';
import { CompletionChart } from './CompletionChart';
import { EmptySegment } from './EmptySegment';
import { SortBar, type SortProps } from './SortBar';

interface SegmentBrowserProps extends SortProps {
  builds: readonly BuildSummary[];
  segment: CollectionSegment;
  onSelectSegment(segment: CollectionSegment): void;
}

export function SegmentBrowser({
  builds,
  segment,
  onSelectSegment,
  sortOrder,
  onSort,
}: SegmentBrowserProps): ReactElement {
  const buildsBySegment = useMemo(() => groupBySegment(builds), [builds]);
  const segmentBuilds = buildsBySegment[segment];
  const sortedBuilds = useMemo(
    () => sortBuilds(segmentBuilds, sortOrder),
    [segmentBuilds, sortOrder],
  );
  return (
    <>
      <View style={styles.segments}>
        <SegmentedControl
          segments={SEGMENTS.map(value => ({
            value,
            label: SEGMENT_LABELS[value],
            count: buildsBySegment[value].length,
          }))}
          selectedValue={segment}
          onSelect={onSelectSegment}
        />
      </View>
      {segmentBuilds.length === 0 ? (
        <EmptySegment
          segment={segment}
          buildsBySegment={buildsBySegment}
          onSelectSegment={onSelectSegment}
        />
      ) : (
        <BuildList
          builds={sortedBuilds}
          scrollResetKey={segment}
          header={
            <>
              {segment === 'completed' && <CompletionChart builds={segmentBuilds} />}
              <SortBar
                summary={describeTotals(segmentBuilds)}
                sortOrder={sortOrder}
                onSort={onSort}
              />
            </>
          }
        />
      )}
    </>
  );
}

function describeTotals(builds: readonly BuildSummary[]): string {
  const totalQuantity = sumBy(builds, build => build.totalQuantity);
  return joinDetails(
    formatCount(builds.length, 'kit'),
    totalQuantity > 0 && formatCount(totalQuantity, 'part'),
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: GUTTER, paddingBottom: SPACING.xs },
});
