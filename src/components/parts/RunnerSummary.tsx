import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/common/Row';
import { StatisticTile } from '@/components/common/StatisticTile';
import { Text } from '@/components/common/Text';
import type { RunnerGroup } from '@/domain/runnerGroups';
import { type CutState, isRunnerNeeded } from '@/domain/runnerUsage';
import { type BuildData, useProgress } from '@/hooks/useBuild';
import { SPACING } from '@/theme/metrics';

import { CUT_STATE_LABELS, NumberCell } from './NumberCell';

const LEGEND_STATES: readonly CutState[] = ['uncut', 'partlyCut', 'cut'];

export function RunnerSummary({
  build,
  groups,
}: Pick<BuildData, 'build'> & { groups: readonly RunnerGroup[] }): ReactElement {
  const neededCount = useProgress(
    build.buildId,
    progress => groups.filter(group => isRunnerNeeded(progress, build.state, group)).length,
  );
  return (
    <View style={styles.summary}>
      <Row style={styles.tiles}>
        <StatisticTile value={neededCount} label="Still needed" icon={Grid3x3} tone="info" />
        <StatisticTile
          value={groups.length - neededCount}
          label="Can be put away"
          icon={PackageCheck}
          tone="success"
        />
      </Row>
      <Row aria-hidden isWrapping style={styles.legend}>
        {LEGEND_STATES.map((state, index) => (
          <Row key={state} style={styles.legendItem}>
            <View style={styles.sample}>
              <NumberCell number={index + 1} state={state} runnerColour="Grey" />
            </View>
            <Text variant="detail" color="textSecondary" isCompact>
              {CUT_STATE_LABELS[state]}
            </Text>
          </Row>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingTop: SPACING.xs },
  tiles: { columnGap: SPACING.md },
  legend: { justifyContent: 'center', columnGap: SPACING.base },
  legendItem: { columnGap: SPACING.xs },
  sample: { transform: [{ scale: 0.8 }] },
});
