import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardRow } from '@/components/common/Card';
import { CHECKBOX_WIDTH } from '@/components/common/Checkbox';
import { Text } from '@/components/common/Text';
import { RunnerBadge } from '@/components/kit/RunnerBadge';
import { joinDetails } from '@/domain/formatText';
import { getCutQuantity } from '@/domain/progress';
import type { RunnerGroup } from '@/domain/runnerGroups';
import { useProgress } from '@/hooks/useBuild';
import { SPACING } from '@/theme/metrics';

export const RunnerHeader = memo(function RunnerHeader({
  buildId,
  group: { runner, entries, totalQuantity },
}: {
  buildId: string;
  group: RunnerGroup;
}): ReactElement {
  const cutQuantity = useProgress(buildId, progress => getCutQuantity(progress, entries));
  return (
    <CardRow isFirst isLast={false} style={styles.header}>
      <RunnerBadge runner={runner} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" isCompact>{`Runner ${runner.code}`}</Text>
        <Text variant="detail" color="textSecondary" isCompact>
          {joinDetails(runner.printedCode, runner.colour, `${cutQuantity}/${totalQuantity} cut`)}
        </Text>
      </View>
      {['Cut', 'Cleaned'].map(title => (
        <Text
          key={title}
          aria-hidden
          variant="caption"
          color="textSecondary"
          isCentered
          allowFontScaling={false}
          testID="fixed-text"
          style={styles.column}
        >
          {title}
        </Text>
      ))}
    </CardRow>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.md,
    paddingVertical: SPACING.sm + 1,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  texts: { flex: 1, paddingLeft: SPACING.md - 2 },
  column: { width: CHECKBOX_WIDTH },
});
