import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PercentBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { StatusChip } from '@/components/common/StatusChip';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { GradeBadge } from '@/components/kit/GradeBadge';
import { KitCover } from '@/components/kit/KitCover';
import { getBuildPercent } from '@/domain/buildSummary';
import { formatCount, formatShortDate, joinDetails } from '@/domain/formatText';
import { countDoneSections } from '@/domain/progress';
import { type BuildData, useProgress } from '@/hooks/useBuild';
import { SPACING } from '@/theme/metrics';

export function BuildOverview({ build }: Pick<BuildData, 'build'>): ReactElement {
  const navigation = useNavigation();
  const doneSectionCount = useProgress(build.buildId, countDoneSections);
  return (
    <Row style={styles.overview}>
      <Touchable
        aria-label="Cover photo"
        onPress={() => navigation.navigate('KitDetails', { buildId: build.buildId })}
      >
        <KitCover name={build.name} grade={build.grade} coverUri={build.coverUri} size={96} />
      </Touchable>
      <View style={styles.texts}>
        <Text role="heading" variant="title" numberOfLines={4} isCompact>
          {build.name}
        </Text>
        <Row isWrapping>
          <GradeBadge grade={build.grade} />
          <Text variant="detail" color="textSecondary" style={styles.details}>
            {joinDetails(build.scale, describeState(build))}
          </Text>
          {build.state === 'paused' && <StatusChip label="Paused" tone="warning" />}
          {build.state === 'backlog' && <StatusChip label="Backlog" tone="info" />}
        </Row>
        <PercentBar label="Build progress" percent={getBuildPercent(build, doneSectionCount)} />
      </View>
    </Row>
  );
}

function describeState({
  state,
  startedAt,
  completedAt,
  totalQuantity,
}: BuildData['build']): string | null {
  if (state === 'backlog') return totalQuantity > 0 ? formatCount(totalQuantity, 'part') : null;
  if (state === 'completed') {
    return completedAt ? `completed ${formatShortDate(completedAt)}` : 'completed, date unknown';
  }
  return startedAt ? `started ${formatShortDate(startedAt)}` : 'start date unknown';
}

const styles = StyleSheet.create({
  overview: { columnGap: SPACING.base },
  texts: { flex: 1, gap: SPACING.sm - 2 },
  details: { flexShrink: 1 },
});
