import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { Row } from './Row';
import { Text } from './Text';

interface ProgressBarProps {
  label: string;
  percent: number;
}

/** Fills the free width of a `Row`. */
export function ProgressBar({ label, percent }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, percent === 100 && styles.full, { width: `${percent}%` }]} />
    </View>
  );
}

export function PercentBar({ label, percent }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <Row>
      <ProgressBar label={label} percent={percent} />
      <Text variant="caption" isCompact style={styles.percent}>{`${percent}%`}</Text>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flex: 1, height: 6, borderRadius: RADIUS.full, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: RADIUS.full, backgroundColor: colors.accent },
  full: { backgroundColor: colors.done },
  percent: { minWidth: 34, textAlign: 'right' },
}));
