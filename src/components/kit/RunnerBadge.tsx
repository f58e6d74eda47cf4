import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import type { Runner } from '@/domain/kit';
import { RADIUS, SPACING } from '@/theme/metrics';
import { getRunnerSwatch } from '@/theme/runnerSwatches';
import { createThemedStyles } from '@/theme/ThemeContext';

interface RunnerBadgeProps {
  runner: Pick<Runner, 'code' | 'colour'>;
  size?: number;
}

/** A runner's code on the colour of its plastic. */
export function RunnerBadge({ runner, size = 40 }: RunnerBadgeProps): ReactElement {
  const styles = useStyles();
  const { fill, text } = getRunnerSwatch(runner.colour);
  return (
    <View style={[styles.badge, { minWidth: size, height: size, backgroundColor: fill }]}>
      <Text variant="code" isCompact style={{ color: text }}>
        {runner.code}
      </Text>
    </View>
  );
}

export function RunnerDot({ colour }: Pick<Runner, 'colour'>): ReactElement {
  const styles = useStyles();
  return <View style={[styles.dot, { backgroundColor: getRunnerSwatch(colour).fill }]} />;
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.swatchBorder,
    borderRadius: RADIUS.sm,
  },
  dot: {
    width: 12,
    height: 12,
    borderWidth: 1,
    borderColor: colors.swatchBorder,
    borderRadius: RADIUS.full,
  },
}));
