import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { RunnerBadge } from '@/components/kit/RunnerBadge';
import type { Runner } from '@/domain/kit';
import { RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

const RING_WIDTH = 2;

/** The badge, the gap around it and the selection ring. */
export const RUNNER_TILE_SIZE = TOUCH_TARGET + 4 * RING_WIDTH;

export function RunnerTile({
  runner,
  ...props
}: TouchableProps & { runner: Runner }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={[styles.tile, props['aria-checked'] && styles.selected]} {...props}>
      <RunnerBadge runner={runner} size={TOUCH_TARGET} />
    </Touchable>
  );
}

export function AddRunnerTile({ onPress }: { onPress(): void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label="Add runner" style={styles.tile} onPress={onPress}>
      <View style={styles.addBadge}>
        <Icon icon={Plus} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: { padding: 2 * RING_WIDTH, borderRadius: RADIUS.md },
  selected: { padding: RING_WIDTH, borderWidth: RING_WIDTH, borderColor: colors.text },
  addBadge: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.sm,
  },
}));
