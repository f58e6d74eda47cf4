import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CHECKBOX_WIDTH } from '@/components/common/Checkbox';
import { Text } from '@/components/common/Text';
import { getCutQuantity } from '@/domain/progress';
import type { RunnerGroup } from '@/domain/runnerGroups';
import { useProgress } from '@/hooks/useBuild';

import { RunnerTitleRow } from './RunnerTitleRow';

export const RunnerHeader = memo(function RunnerHeader({
  buildId,
  group: { runner, entries, totalQuantity },
}: {
  buildId: string;
  group: RunnerGroup;
}): ReactElement {
  const cutQuantity = useProgress(buildId, progress => getCutQuantity(progress, entries));
  return (
    <RunnerTitleRow runner={runner} detail={`${cutQuantity}/${totalQuantity} cut`}>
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
    </RunnerTitleRow>
  );
});

const styles = StyleSheet.create({
  column: { width: CHECKBOX_WIDTH },
});
