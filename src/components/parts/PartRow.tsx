import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardRow } from '@/components/common/Card';
import { Checkbox, type CheckState } from '@/components/common/Checkbox';
import { Row } from '@/components/common/Row';
import { StatusChip } from '@/components/common/StatusChip';
import { Text } from '@/components/common/Text';
import { type BuildProgress, getPartProgress, type PartFlag } from '@/domain/progress';
import type { PartGroup } from '@/domain/runnerGroups';
import { useProgress } from '@/hooks/useBuild';
import type { ProgressActions } from '@/hooks/useProgressActions';
import { SPACING } from '@/theme/metrics';
import { FONTS } from '@/theme/typography';

interface PartRowProps {
  buildId: string;
  part: PartGroup;
  note: string | null;
  isLast: boolean;
  isReadOnly: boolean;
  actions: ProgressActions;
}

export const PartRow = memo(function PartRow({
  buildId,
  part,
  note,
  isLast,
  isReadOnly,
  actions,
}: PartRowProps): ReactElement {
  const { label, entries, totalQuantity } = part;
  const { cut, cleaned } = useProgress(buildId, progress => ({
    cut: getCheckState(progress, part, 'cut'),
    cleaned: getCheckState(progress, part, 'cleaned'),
  }));
  const isDone = cut === true && cleaned === true;

  return (
    <CardRow isFirst={false} isLast={isLast} style={styles.row}>
      <Row isWrapping style={styles.texts}>
        <Text
          variant="partLabel"
          color={isDone ? 'textSecondary' : 'text'}
          isCompact
          style={[styles.label, isDone && styles.doneLabel]}
        >
          {label}
        </Text>
        <StatusChip
          label={`×${totalQuantity}`}
          tone={totalQuantity > 1 ? 'accent' : 'neutral'}
          style={totalQuantity === 1 && styles.singleQuantity}
        />
        {note !== null && (
          <Text variant="detail" color="textSecondary" numberOfLines={2} style={styles.note}>
            {note}
          </Text>
        )}
      </Row>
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

const styles = StyleSheet.create({
  row: {
    minHeight: 57,
    flexDirection: 'row',
    paddingLeft: SPACING.md + 2,
    paddingRight: SPACING.xs,
  },
  texts: { flex: 1, alignContent: 'center', rowGap: 0, paddingVertical: SPACING.xs },
  label: { minWidth: 54 },
  doneLabel: { fontFamily: FONTS.mono },
  singleQuantity: { backgroundColor: 'transparent' },
  note: { flexShrink: 1, fontSize: 12 },
});
