import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeroButton } from '@/components/common/HeroButton';
import { HeroSurface } from '@/components/common/HeroSurface';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { GradeBadge } from '@/components/kit/GradeBadge';
import { RunnerDrawing } from '@/components/kit/RunnerDrawing';
import { type ActiveBuildSummary, getBuildPercent } from '@/domain/buildSummary';
import { formatRelativeDay, joinDetails } from '@/domain/formatText';
import type { IndexedSection } from '@/domain/partIndex';
import { findResumeSection, getCutQuantity } from '@/domain/progress';
import { useProgress } from '@/hooks/useBuild';
import { usePartIndex } from '@/hooks/useKit';
import { HERO_PALETTE } from '@/theme/coverPalettes';
import { SPACING } from '@/theme/metrics';

import { SectionTrack } from './SectionTrack';

const DRAWING_WIDTH_FRACTION = 0.44;
const MAX_DRAWING_SIZE = 190;
/** The rest of the drawing lies in the padding and beyond the edge of the card. */
const DRAWING_OVERLAP_FRACTION = 0.72;
/** A longer name is set smaller, so that three lines hold it. */
const LARGE_NAME_MAX_LENGTH = 24;

/** Reading the parts and the progress here also has them loaded when the builder taps Continue. */
export function ContinueCard({ summary }: { summary: ActiveBuildSummary }): ReactElement {
  const navigation = useNavigation();
  const { buildId, kitId, name, grade, state, currentSectionId, lastActiveAt } = summary;
  const partIndex = usePartIndex(kitId).data;
  const sectionId = useProgress(
    buildId,
    progress =>
      currentSectionId ?? (partIndex && findResumeSection(partIndex, progress, null)?.id) ?? null,
  );
  const section = sectionId === null ? undefined : partIndex?.sectionsById.get(sectionId);
  const drawingSize = Math.min(
    MAX_DRAWING_SIZE,
    useWindowDimensions().width * DRAWING_WIDTH_FRACTION,
  );

  function continueBuild(): void {
    navigation.navigate('BuildDetail', { buildId });
    if (sectionId !== null) navigation.navigate('SectionParts', { buildId, sectionId });
  }

  return (
    <HeroSurface>
      <View style={styles.drawing}>
        <RunnerDrawing seed={`${grade} ${name}`} palette={HERO_PALETTE} size={drawingSize} />
      </View>
      <View style={[styles.titles, { paddingRight: drawingSize * DRAWING_OVERLAP_FRACTION }]}>
        <Text variant="overline" color="onHeroSecondary" isCompact>
          {describeActivity(state === 'paused', lastActiveAt)}
        </Text>
        <Text
          variant={name.length > LARGE_NAME_MAX_LENGTH ? 'title' : 'display'}
          color="onHero"
          numberOfLines={3}
          isCompact
        >
          {name}
        </Text>
      </View>
      <Row>
        <GradeBadge grade={grade} isOnHero />
        <Text variant="detail" color="onHero" numberOfLines={2} style={styles.position}>
          {section && <SectionPosition buildId={buildId} section={section} />}
          {summary.sectionCount === 0 && 'No part list yet'}
        </Text>
      </Row>
      <Row>
        <SectionTrack
          buildId={buildId}
          sections={partIndex?.sections}
          currentSectionId={sectionId}
        />
        <Text variant="title" color="onHero" isCompact>
          {`${getBuildPercent(summary, summary.doneSectionCount)}%`}
        </Text>
      </Row>
      <HeroButton label="Continue" icon={Play} onPress={continueBuild} />
    </HeroSurface>
  );
}

function describeActivity(isPaused: boolean, lastActiveAt: string | null): string {
  if (isPaused) return 'Paused';
  return lastActiveAt === null ? 'In progress' : `Last opened ${formatRelativeDay(lastActiveAt)}`;
}

function SectionPosition({
  buildId,
  section,
}: {
  buildId: string;
  section: IndexedSection;
}): string {
  const cutQuantity = useProgress(buildId, progress => getCutQuantity(progress, section.entries));
  return joinDetails(section.name, `${cutQuantity}/${section.totalQuantity} cut`);
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', top: -SPACING.xxl, right: -SPACING.xl },
  titles: { minHeight: 88, gap: SPACING.xs },
  position: { flex: 1 },
});
