import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StatusChip } from '@/components/common/StatusChip';
import { sumQuantity } from '@/domain/partIndex';
import type { RunnerGroup } from '@/domain/runnerGroups';
import { getUncutEntries, isRunnerNeeded } from '@/domain/runnerUsage';
import { type BuildData, useProgress } from '@/hooks/useBuild';
import { SPACING } from '@/theme/metrics';

import { RunnerTitleRow } from './RunnerTitleRow';

export const RunnerUsageHeader = memo(function RunnerUsageHeader({
  build,
  group,
}: Pick<BuildData, 'build'> & { group: RunnerGroup }): ReactElement {
  const { runner, entries, totalQuantity } = group;
  const { isNeeded, uncutQuantity } = useProgress(build.buildId, progress => ({
    isNeeded: isRunnerNeeded(progress, build.state, group),
    uncutQuantity: sumQuantity(getUncutEntries(progress, entries)),
  }));

  if (entries.length === 0) {
    return <RunnerTitleRow runner={runner} detail="no section uses it" isLast />;
  }
  return (
    <RunnerTitleRow
      runner={runner}
      detail={`${totalQuantity - uncutQuantity}/${totalQuantity} cut`}
    >
      <StatusChip
        label={isNeeded ? `${uncutQuantity} left` : 'No longer needed'}
        tone={isNeeded ? 'neutral' : 'success'}
        style={styles.chip}
      />
    </RunnerTitleRow>
  );
});

const styles = StyleSheet.create({
  chip: { marginLeft: SPACING.xs, marginRight: SPACING.sm },
});
