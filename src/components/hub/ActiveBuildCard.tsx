import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PercentBar } from '@/components/common/ProgressBar';
import { StatusChip } from '@/components/common/StatusChip';
import { KitCard } from '@/components/kit/KitCard';
import { type ActiveBuildSummary, getBuildPercent } from '@/domain/buildSummary';
import { formatCount } from '@/domain/formatText';

export function ActiveBuildCard({ build }: { build: ActiveBuildSummary }): ReactElement {
  const navigation = useNavigation();
  const { buildId, name, state, sectionCount, doneSectionCount, currentSectionName } = build;
  const sectionTotal = sectionCount > 0 ? formatCount(sectionCount, 'section') : 'No part list yet';
  return (
    <KitCard
      kit={build}
      details={currentSectionName ?? sectionTotal}
      status={state === 'paused' && <StatusChip label="Paused" tone="warning" />}
      footer={
        <PercentBar label={`${name} progress`} percent={getBuildPercent(build, doneSectionCount)} />
      }
      onPress={() => navigation.navigate('BuildDetail', { buildId })}
    />
  );
}
