import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { joinDetails } from '@/domain/formatText';
import { type BuildDefects, DEFECT_LABELS } from '@/domain/partDefect';
import type { PartGroup } from '@/domain/runnerGroups';
import { getCutState } from '@/domain/runnerUsage';
import { useProgress } from '@/hooks/useBuild';
import { GUTTER, RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { CUT_STATE_LABELS, NumberCell } from './NumberCell';

const ROW_PADDING = SPACING.sm;
const BORDER_WIDTH = 1;

export function getColumnCount(screenWidth: number): number {
  return Math.floor((screenWidth - 2 * (GUTTER + BORDER_WIDTH + ROW_PADDING)) / TOUCH_TARGET);
}

interface NumberGridRowProps {
  buildId: string;
  parts: readonly PartGroup[];
  defects: BuildDefects;
  columnCount: number;
  isFirst: boolean;
  isLast: boolean;
  onOpen(part: PartGroup): void;
}

export const NumberGridRow = memo(function NumberGridRow({
  buildId,
  parts,
  defects,
  columnCount,
  isFirst,
  isLast,
  onOpen,
}: NumberGridRowProps): ReactElement {
  const styles = useStyles();
  const cutStates = useProgress(buildId, progress =>
    parts.map(part => getCutState(progress, part)),
  );
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {parts.map((part, index) => {
        const state = cutStates[index] ?? 'uncut';
        const defect = defects[part.partId];
        return (
          // The index as key lets a recycled row reuse its cells.
          <Touchable
            key={index}
            aria-label={joinDetails(
              part.label,
              CUT_STATE_LABELS[state],
              defect && DEFECT_LABELS[defect.kind],
            )}
            style={[styles.target, { width: `${100 / columnCount}%` }]}
            onPress={() => onOpen(part)}
          >
            <NumberCell
              number={part.number}
              state={state}
              runnerColour={part.runner.colour}
              hasDefect={defect !== undefined}
            />
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    paddingHorizontal: ROW_PADDING,
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { paddingTop: ROW_PADDING },
  last: {
    paddingBottom: ROW_PADDING,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: RADIUS.md,
    borderBottomRightRadius: RADIUS.md,
  },
  target: { padding: 3 },
}));
