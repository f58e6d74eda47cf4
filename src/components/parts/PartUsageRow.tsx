import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { CardRow } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { StatusChip } from '@/components/common/StatusChip';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { joinDetails } from '@/domain/formatText';
import type { ManualStep } from '@/domain/kit';
import type { PartEntry } from '@/domain/partIndex';
import { type BuildProgress, getPartProgress, isSectionDone } from '@/domain/progress';
import { useProgress } from '@/hooks/useBuild';
import { SPACING } from '@/theme/metrics';
import type { Tone } from '@/theme/tones';

import { QuantityChip } from './QuantityChip';

interface PartUsageRowProps {
  buildId: string;
  entry: PartEntry;
  /** Every step of the manual. */
  steps: readonly ManualStep[];
  isLast: boolean;
  onNavigate?(): void;
}

/** One section that uses a part. It opens that section, or a manual step that shows the part. */
export function PartUsageRow({
  buildId,
  entry,
  steps,
  isLast,
  onNavigate,
}: PartUsageRowProps): ReactElement {
  const navigation = useNavigation();
  const { sectionId, sectionName, partId, quantity } = entry;
  const status = useProgress(buildId, progress => getEntryStatus(progress, entry));
  const stepNumbers = steps
    .filter(step => step.sectionId === sectionId && step.partIds.includes(partId))
    .map(step => step.stepNo);

  function openSection(): void {
    onNavigate?.();
    navigation.navigate('SectionParts', { buildId, sectionId, partId });
  }

  function openStep(stepNo: number): void {
    onNavigate?.();
    navigation.navigate('Manual', { buildId, stepNo });
  }

  return (
    <CardRow isFirst={false} isLast={isLast}>
      <Touchable
        aria-label={joinDetails(`${sectionName} ×${quantity}`, status.label)}
        style={styles.section}
        onPress={openSection}
      >
        <Row isWrapping style={styles.texts}>
          <Row style={styles.name}>
            <Text variant="subheading" numberOfLines={2} style={styles.nameText}>
              {sectionName}
            </Text>
            <QuantityChip quantity={quantity} />
          </Row>
          <StatusChip {...status} />
        </Row>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Touchable>
      {stepNumbers.length > 0 && (
        <Row isWrapping style={styles.steps}>
          {stepNumbers.map(stepNo => (
            <Button
              key={stepNo}
              label={`Step ${stepNo}`}
              icon={BookOpen}
              onPress={() => openStep(stepNo)}
            />
          ))}
        </Row>
      )}
    </CardRow>
  );
}

function getEntryStatus(progress: BuildProgress, entry: PartEntry): { label: string; tone: Tone } {
  const { cut, cleaned } = getPartProgress(progress, entry);
  if (cut && cleaned) return { label: 'Cut and cleaned', tone: 'success' };
  if (isSectionDone(progress, entry.sectionId)) return { label: 'Section done', tone: 'success' };
  if (cut || cleaned) return { label: cut ? 'Cut' : 'Cleaned', tone: 'warning' };
  return { label: 'Not cut', tone: 'neutral' };
}

const styles = StyleSheet.create({
  section: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  texts: { flex: 1 },
  name: { flexGrow: 1, flexShrink: 1 },
  nameText: { flexShrink: 1 },
  steps: { rowGap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
