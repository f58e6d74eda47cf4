import { memo, type ReactElement } from 'react';

import { CardRow } from '@/components/common/Card';
import { Checkbox, type CheckState } from '@/components/common/Checkbox';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { joinDetails } from '@/domain/formatText';
import { DEFECT_LABELS, type DefectKind } from '@/domain/partDefect';
import { type BuildProgress, getPartProgress, type PartFlag } from '@/domain/progress';
import type { PartGroup } from '@/domain/runnerGroups';
import { useProgress } from '@/hooks/useBuild';
import type { ProgressActions } from '@/hooks/useProgressActions';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';
import { FONTS } from '@/theme/typography';

import { DefectChip } from './DefectChip';
import { QuantityChip } from './QuantityChip';

interface PartRowProps {
  buildId: string;
  part: PartGroup;
  note: string | null;
  defectKind: DefectKind | undefined;
  /** Marks the part that the builder looked up. */
  isHighlighted: boolean;
  isLast: boolean;
  isReadOnly: boolean;
  actions: ProgressActions;
  onOpen(part: PartGroup): void;
}

export const PartRow = memo(function PartRow({
  buildId,
  part,
  note,
  defectKind,
  isHighlighted,
  isLast,
  isReadOnly,
  actions,
  onOpen,
}: PartRowProps): ReactElement {
  const styles = useStyles();
  const { label, entries, totalQuantity } = part;
  const { cut, cleaned } = useProgress(buildId, progress => ({
    cut: getCheckState(progress, part, 'cut'),
    cleaned: getCheckState(progress, part, 'cleaned'),
  }));
  const isDone = cut === true && cleaned === true;

  return (
    <CardRow
      isFirst={false}
      isLast={isLast}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      <Touchable
        aria-label={joinDetails(
          `${label} ×${totalQuantity}`,
          defectKind && DEFECT_LABELS[defectKind],
          note,
        )}
        accessibilityHint="Shows where the part goes, and flags it as missing or broken"
        style={styles.texts}
        onPress={() => onOpen(part)}
      >
        <Text
          variant="partLabel"
          color={isDone ? 'textSecondary' : 'text'}
          isCompact
          style={[styles.label, isDone && styles.doneLabel]}
        >
          {label}
        </Text>
        <QuantityChip quantity={totalQuantity} />
        {defectKind && <DefectChip kind={defectKind} />}
        {note !== null && (
          <Text variant="detail" color="textSecondary" numberOfLines={2} style={styles.note}>
            {note}
          </Text>
        )}
      </Touchable>
      <Checkbox
        label={`${label} cut`}
        checked={cut}
        disabled={isReadOnly}
        onPress={() => actions.togglePartFlag(entries, 'cut')}
      />
      <Checkbox
        label={`${label} cleaned`}
        checked={cleaned}
        color="done"
        disabled={isReadOnly}
        onPress={() => actions.togglePartFlag(entries, 'cleaned')}
      />
    </CardRow>
  );
});

function getCheckState(progress: BuildProgress, part: PartGroup, flag: PartFlag): CheckState {
  const tickedCount = part.entries.filter(entry => getPartProgress(progress, entry)[flag]).length;
  if (tickedCount === 0) return false;
  return tickedCount === part.entries.length ? true : 'mixed';
}

const useStyles = createThemedStyles(colors => ({
  row: { minHeight: 57, flexDirection: 'row', paddingRight: SPACING.xs },
  highlighted: { backgroundColor: colors.tintMuted, boxShadow: `inset 3px 0 0 ${colors.accent}` },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.md + 2,
  },
  label: { minWidth: 54 },
  doneLabel: { fontFamily: FONTS.mono },
  note: { flexShrink: 1, fontSize: 12 },
}));
