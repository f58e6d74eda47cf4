import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CardRow } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { RunnerDots } from '@/components/kit/RunnerDots';
import type { IndexedSection } from '@/domain/partIndex';
import { getCutQuantity, getSectionProgress } from '@/domain/progress';
import { useProgress } from '@/hooks/useBuild';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { SECTION_STATE_CHIPS, SectionStateChip } from './SectionStateChip';

interface SectionRowProps {
  buildId: string;
  section: IndexedSection;
  isCurrent: boolean;
  isLast: boolean;
}

export const SectionRow = memo(function SectionRow({
  buildId,
  section,
  isCurrent,
  isLast,
}: SectionRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: sectionId, name, sectionNo, totalQuantity } = section;
  const { state, cutQuantity } = useProgress(buildId, progress => ({
    state: getSectionProgress(progress, sectionId).state,
    cutQuantity: getCutQuantity(progress, section.entries),
  }));

  return (
    <CardRow isFirst={sectionNo === 1} isLast={isLast}>
      <Touchable
        aria-label={`${name}, ${cutQuantity} of ${totalQuantity} cut, ${SECTION_STATE_CHIPS[state].label}`}
        style={[styles.row, isCurrent && styles.currentRow]}
        onPress={() => navigation.navigate('SectionParts', { buildId, sectionId })}
      >
        <SectionNumber sectionNo={sectionNo} isDone={state === 'done'} isCurrent={isCurrent} />
        <Row isWrapping style={styles.content}>
          <View style={styles.names}>
            <Text variant="subheading" numberOfLines={2}>
              {name}
            </Text>
            <RunnerDots runners={section.runners} />
          </View>
          <Row>
            <Text variant="counter" color="textSecondary" isCompact>
              {`${cutQuantity}/${totalQuantity}`}
            </Text>
            <SectionStateChip state={state} />
          </Row>
        </Row>
      </Touchable>
    </CardRow>
  );
});

function SectionNumber({
  sectionNo,
  isDone,
  isCurrent,
}: {
  sectionNo: number;
  isDone: boolean;
  isCurrent: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.number, isCurrent && styles.currentNumber, isDone && styles.doneNumber]}>
      {isDone ? (
        <Icon icon={Check} color="checkMark" size={16} strokeWidth={3} />
      ) : (
        <Text variant="caption" color={isCurrent ? 'onAccent' : 'text'} isCompact>
          {sectionNo}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md - 2,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.surface,
  },
  currentRow: { borderLeftColor: colors.accent, backgroundColor: colors.tintMuted },
  number: {
    minWidth: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
  },
  currentNumber: { backgroundColor: colors.accent },
  doneNumber: { backgroundColor: colors.done },
  content: { flex: 1 },
  names: { flexGrow: 1, flexShrink: 1, gap: 2 },
}));
