import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardRow } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { RunnerBadge } from '@/components/kit/RunnerBadge';
import { joinDetails } from '@/domain/formatText';
import type { Runner } from '@/domain/kit';
import { SPACING } from '@/theme/metrics';

interface RunnerTitleRowProps {
  runner: Runner;
  /** Follows the runner's printed code and colour. */
  detail: string;
  isLast?: boolean;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

/** The first row of a runner's card. */
export function RunnerTitleRow({
  runner,
  detail,
  isLast = false,
  children,
}: RunnerTitleRowProps): ReactElement {
  return (
    <CardRow isFirst isLast={isLast} style={styles.header}>
      <RunnerBadge runner={runner} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" isCompact>{`Runner ${runner.code}`}</Text>
        <Text variant="detail" color="textSecondary" isCompact>
          {joinDetails(runner.printedCode, runner.colour, detail)}
        </Text>
      </View>
      {children}
    </CardRow>
  );
}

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
});
