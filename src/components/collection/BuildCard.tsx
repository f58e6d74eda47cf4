import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { PercentBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { StatusChip } from '@/components/common/StatusChip';
import { Text } from '@/components/common/Text';
import { KitCard } from '@/components/kit/KitCard';
import { isBuildActive } from '@/domain/build';
import { type BuildSummary, getBuildPercent } from '@/domain/buildSummary';
import { formatBuildDuration } from '@/domain/collection/buildDates';
import { type CollectionSegment, getSegment, SEGMENT_LABELS } from '@/domain/collection/segments';
import { formatCount, formatDate, joinDetails } from '@/domain/formatText';
import { SPACING } from '@/theme/metrics';
import type { Tone } from '@/theme/tones';

const SEGMENT_TONES: Record<CollectionSegment, Tone> = {
  backlog: 'info',
  in_progress: 'accent',
  completed: 'success',
};

interface BuildCardProps {
  build: BuildSummary;
  /** Names the build's segment, for a list that mixes segments. */
  showsSegment: boolean;
  onPress(): void;
  onMenuPress(): void;
}

export function BuildCard({
  build,
  showsSegment,
  onPress,
  onMenuPress,
}: BuildCardProps): ReactElement {
  const segment = getSegment(build.state);
  return (
    <KitCard
      kit={build}
      details={showsSegment ? (build.scale ?? '') : describeSize(build)}
      status={
        <>
          {showsSegment && (
            <StatusChip label={SEGMENT_LABELS[segment]} tone={SEGMENT_TONES[segment]} />
          )}
          {!showsSegment && build.sectionCount === 0 && segment !== 'completed' && (
            <Text variant="detail" color="warningText">
              No part list yet
            </Text>
          )}
          {build.state === 'paused' && <StatusChip label="Paused" tone="warning" />}
        </>
      }
      footer={<BuildStatus build={build} />}
      accessory={
        <View style={styles.menuButton}>
          <IconButton
            label="Kit menu"
            icon={EllipsisVertical}
            variant="plain"
            onPress={onMenuPress}
          />
        </View>
      }
      onPress={onPress}
    />
  );
}

function describeSize(build: BuildSummary): string {
  const { state, scale, sectionCount, doneSectionCount, totalQuantity } = build;
  if (sectionCount === 0) return scale ?? '';
  const sections = formatCount(sectionCount, 'section');
  if (isBuildActive(state)) return `${doneSectionCount} of ${sections}`;
  return joinDetails(scale, sections, formatCount(totalQuantity, 'part'));
}

function BuildStatus({ build }: { build: BuildSummary }): ReactElement | null {
  if (build.state === 'backlog') return null;
  if (isBuildActive(build.state)) {
    const percent = getBuildPercent(build, build.doneSectionCount);
    return <PercentBar label={`${build.name} progress`} percent={percent} />;
  }
  const duration = formatBuildDuration(build);
  return (
    <Row style={styles.completion}>
      <Icon icon={Trophy} color="successText" size={14} />
      <Text variant="caption" color="successText" style={styles.completionText}>
        {joinDetails(
          build.completedAt === null ? 'Date unknown' : formatDate(build.completedAt),
          duration && `took ${duration}`,
        )}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The glyph is narrow, so the target can overlap the text and leave the details on one line.
  menuButton: { marginLeft: -SPACING.sm },
  completion: { columnGap: SPACING.xs + 2 },
  completionText: { flexShrink: 1 },
});
