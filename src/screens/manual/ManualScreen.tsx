import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { ManualReader } from '@/components/manual/ManualReader';
import { NoPagesState } from '@/components/manual/NoPagesState';
import {
  type ManualTarget,
  moveToTarget,
  resolvePosition,
  type StoredPosition,
} from '@/domain/manual/position';
import { type BuildData, useBuildData } from '@/hooks/useBuild';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { type ManualData, useManualData } from '@/hooks/useManualData';
import { useSavePosition, useStoredPosition } from '@/hooks/useManualPosition';

type BuildManualProps = Pick<BuildData, 'build'> & { target: ManualTarget };

export function ManualScreen({
  route,
}: StaticScreenProps<{ buildId: string; sectionId?: string; stepNo?: number }>): ReactElement {
  const { buildId, ...target } = route.params;
  const buildQuery = useBuildData(buildId);
  useKeepAwake();
  return (
    <Screen>
      <QueryContent query={buildQuery} fallbackHeader={<StackHeader title="Manual" />}>
        {({ build }) => <BuildManual build={build} target={target} />}
      </QueryContent>
    </Screen>
  );
}

function BuildManual({ build, target }: BuildManualProps): ReactElement {
  const manualQuery = useManualData(build.kitId);
  const positionQuery = useStoredPosition(build.buildId);
  const header = <StackHeader title="Manual" subtitle={build.name} />;
  return (
    <QueryContent query={manualQuery} fallbackHeader={header}>
      {data => (
        <QueryContent query={positionQuery} fallbackHeader={header}>
          {stored => <LoadedManual build={build} target={target} data={data} stored={stored} />}
        </QueryContent>
      )}
    </QueryContent>
  );
}

function LoadedManual({
  build,
  target,
  data,
  stored,
}: BuildManualProps & { data: ManualData; stored: StoredPosition }): ReactElement {
  const navigation = useNavigation();
  const savePosition = useSavePosition(build.buildId);
  const storedPosition = resolvePosition(data.manual, stored);
  const position = storedPosition && moveToTarget(data.manual, storedPosition, target);

  // The target applies once. After that, the stored position is the only state.
  const consumeTarget = useEffectEvent(() => {
    if (position !== null) savePosition(position);
    navigation.dispatch(CommonActions.setParams({ sectionId: undefined, stepNo: undefined }));
  });
  const { sectionId, stepNo } = target;
  useEffect(() => {
    if (sectionId !== undefined || stepNo !== undefined) consumeTarget();
  }, [sectionId, stepNo]);

  if (position === null) {
    return (
      <>
        <StackHeader title="Manual" subtitle={build.name} />
        <NoPagesState kitId={build.kitId} />
      </>
    );
  }
  return (
    <ManualReader
      buildId={build.buildId}
      kitName={build.name}
      data={data}
      position={position}
      onMove={savePosition}
    />
  );
}
