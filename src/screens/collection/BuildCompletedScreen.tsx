import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoverButtons } from '@/components/collection/CoverButtons';
import { CoverHero } from '@/components/collection/CoverHero';
import { DoubleRule } from '@/components/common/DoubleRule';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SectionTitle } from '@/components/common/SectionTitle';
import { StatisticTile } from '@/components/common/StatisticTile';
import { Text } from '@/components/common/Text';
import type { BuildSummary } from '@/domain/buildSummary';
import { formatBuildDuration } from '@/domain/collection/buildDates';
import { formatDate } from '@/domain/formatText';
import { useBuildSummary } from '@/hooks/useBuild';
import { SPACING } from '@/theme/metrics';

export function BuildCompletedScreen({
  route,
}: StaticScreenProps<{ buildId: string }>): ReactElement {
  const navigation = useNavigation();
  const buildQuery = useBuildSummary(route.params.buildId);
  return (
    <Screen>
      <QueryContent query={buildQuery}>{build => <Celebration build={build} />}</QueryContent>
      <ScreenFooter>
        <PrimaryButton label="Done" icon={Check} onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </Screen>
  );
}

function Celebration({ build }: { build: BuildSummary }): ReactElement {
  const { completedAt, totalQuantity, coverUri } = build;
  const duration = formatBuildDuration(build);
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <CoverHero
        build={build}
        details={completedAt && `Finished ${formatDate(completedAt)}`}
        isCelebrating
      />
      <DoubleRule />
      <Row style={styles.tiles}>
        <StatisticTile value={duration ?? 'Unknown'} label="Build time" icon={Timer} tone="info" />
        {totalQuantity > 0 && (
          <StatisticTile
            value={totalQuantity}
            label={totalQuantity === 1 ? 'Piece' : 'Pieces'}
            icon={Puzzle}
            tone="success"
          />
        )}
      </Row>
      <View>
        <SectionTitle title={coverUri === null ? 'Show it off' : 'Looking good'} />
        <Text color="textSecondary">
          {coverUri === null
            ? 'Add a photo of the finished model, and it becomes the cover in your collection.'
            : 'This photo is the cover in your collection.'}
        </Text>
      </View>
      <CoverButtons build={build} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md + 2, paddingTop: SPACING.base },
  tiles: { columnGap: SPACING.md },
});
