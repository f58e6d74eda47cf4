import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import type { Runner } from '@/domain/kit';
import { SPACING } from '@/theme/metrics';

import { RunnerDot } from './RunnerBadge';

const MAX_ITEM_COUNT = 5;

/** Shows which runners a section uses: by their colours, or by their codes if they have none. */
export function RunnerDots({ runners }: { runners: readonly Runner[] }): ReactElement {
  if (runners.every(runner => runner.colour === null)) {
    const codes = runners.slice(0, MAX_ITEM_COUNT).map(runner => runner.code);
    return (
      <Text variant="counter" color="textSecondary" numberOfLines={1} isCompact>
        {codes.join(' ') + (runners.length > codes.length ? '…' : '')}
      </Text>
    );
  }
  return (
    <View style={styles.dots}>
      {uniq(runners.map(runner => runner.colour))
        .slice(0, MAX_ITEM_COUNT)
        .map(colour => (
          <RunnerDot key={colour} colour={colour} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: SPACING.xs },
});
