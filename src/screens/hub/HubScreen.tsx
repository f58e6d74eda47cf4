import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Package from 'lucide-react-native/icons/package';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { DoubleRule } from '@/components/common/DoubleRule';
import { EmptyState } from '@/components/common/EmptyState';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { LIST_PADDING } from '@/components/common/ScrollContent';
import { SectionTitle } from '@/components/common/SectionTitle';
import { StatisticTile } from '@/components/common/StatisticTile';
import { ActiveBuildCard } from '@/components/hub/ActiveBuildCard';
import { ContinueCard } from '@/components/hub/ContinueCard';
import { Wordmark } from '@/components/hub/Wordmark';
import { KitCardSeparator } from '@/components/kit/KitCard';
import { type HubData, useHub } from '@/hooks/useHub';
import { SPACING } from '@/theme/metrics';

export function HubScreen(): ReactElement {
  const hubQuery = useHub();
  return (
    <Screen isTab>
      <Wordmark />
      <QueryContent query={hubQuery}>{hub => <HubContent {...hub} />}</QueryContent>
    </Screen>
  );
}

function HubContent({ activeBuilds, buildCounts }: HubData): ReactElement {
  const navigation = useNavigation();
  const [latestBuild] = activeBuilds;
  const activeBuildCount = buildCounts.in_progress + buildCounts.paused;

  function openCollection(segment: 'backlog' | 'in_progress' | 'completed'): void {
    navigation.navigate('Tabs', { screen: 'Collection', params: { segment } });
  }

  if (latestBuild === undefined) {
    return (
      <EmptyState
        title="No builds in progress"
        message="Start a kit from your backlog, and it will wait for you here, right where you stopped."
      >
        <PrimaryButton
          label="Go to Collection"
          icon={Package}
          onPress={() => openCollection('backlog')}
        />
      </EmptyState>
    );
  }

  return (
    <FlashList
      data={activeBuilds}
      keyExtractor={build => build.buildId}
      renderItem={({ item }) => <ActiveBuildCard build={item} />}
      ItemSeparatorComponent={KitCardSeparator}
      contentContainerStyle={LIST_PADDING}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          <ContinueCard summary={latestBuild} />
          <DoubleRule />
          <Row style={styles.tiles}>
            <StatisticTile
              value={buildCounts.backlog}
              label="In backlog"
              icon={Package}
              tone="info"
              onPress={() => openCollection('backlog')}
            />
            <StatisticTile
              value={buildCounts.completed}
              label="Completed"
              icon={Trophy}
              tone="success"
              onPress={() => openCollection('completed')}
            />
          </Row>
          <SectionTitle title="In progress" />
        </View>
      }
      ListFooterComponent={
        activeBuildCount > activeBuilds.length ? (
          <Button
            label={`See all ${activeBuildCount} builds`}
            variant="link"
            onPress={() => openCollection('in_progress')}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md + 2, paddingBottom: SPACING.sm },
  tiles: { columnGap: SPACING.md },
});
