import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import type { CutState } from '@/domain/runnerUsage';
import { RADIUS, SPACING } from '@/theme/metrics';
import { getRunnerSwatch } from '@/theme/runnerSwatches';
import { createThemedStyles } from '@/theme/ThemeContext';
import { FONTS } from '@/theme/typography';

export const CUT_STATE_LABELS: Record<CutState, string> = {
  uncut: 'Left',
  partlyCut: 'Partly cut',
  cut: 'Cut',
};

interface NumberCellProps {
  number: number;
  state: CutState;
  runnerColour: string | null;
  hasDefect?: boolean;
}

/** A solid piece of the runner's plastic, a half-filled one, or the dashed gap that it left. */
export function NumberCell({
  number,
  state,
  runnerColour,
  hasDefect,
}: NumberCellProps): ReactElement {
  const styles = useStyles();
  const swatch = getRunnerSwatch(runnerColour);
  const plastic = { backgroundColor: swatch.fill };
  return (
    <View style={[styles.cell, state === 'uncut' && plastic, state === 'cut' && styles.cutCell]}>
      {state === 'partlyCut' && <View style={[styles.remainder, plastic]} />}
      <Text
        variant="code"
        isCompact
        style={[state === 'uncut' ? { color: swatch.text } : styles[state]]}
      >
        {number}
      </Text>
      {hasDefect && (
        <View style={styles.flag}>
          <Icon icon={Flag} color="warningText" size={11} strokeWidth={2.5} />
        </View>
      )}
    </View>
  );
}

const REMAINDER_HEIGHT = 11;

const useStyles = createThemedStyles(colors => ({
  cell: {
    minWidth: 38,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.sm,
  },
  cutCell: { borderStyle: 'dashed' },
  cut: { fontFamily: FONTS.mono, color: colors.textSecondary, textDecorationLine: 'line-through' },
  partlyCut: { marginBottom: REMAINDER_HEIGHT },
  remainder: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: REMAINDER_HEIGHT,
    borderTopWidth: 1,
    borderColor: colors.controlBorder,
    borderBottomLeftRadius: RADIUS.sm - 1,
    borderBottomRightRadius: RADIUS.sm - 1,
  },
  flag: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    padding: 2,
    borderWidth: 1,
    borderColor: colors.warningText,
    borderRadius: RADIUS.full,
    backgroundColor: colors.warning,
  },
}));
