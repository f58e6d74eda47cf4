import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { chunk } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { LIST_PADDING } from '@/components/common/ScrollContent';
import { getColumnCount, NumberGridRow } from '@/components/parts/NumberGridRow';
import { PartSheet } from '@/components/parts/PartSheet';
import { RunnerSummary } from '@/components/parts/RunnerSummary';
import { RunnerUsageHeader } from '@/components/parts/RunnerUsageHeader';
import { groupKitByRunner, type PartGroup, type RunnerGroup } from '@/domain/runnerGroups';

import { type BuildToolData, BuildToolScreen } from './BuildToolScreen';

type RunnerItem =
  | { type: 'runner'; key: string; group: RunnerGroup }
  | { type: 'numbers'; key: string; parts: PartGroup[]; isFirst: boolean; isLast: boolean };

/** Opens at the runner with `runnerId` if that is given. */
export function RunnersScreen({
  route,
}: StaticScreenProps<{ buildId: string; runnerId?: string }>): ReactElement {
  const { buildId, runnerId } = route.params;
  return (
    <BuildToolScreen buildId={buildId} title="Runners">
      {data => <RunnerList {...data} runnerId={runnerId} />}
    </BuildToolScreen>
  );
}

function RunnerList({
  build,
  partIndex,
  defects,
  runnerId,
}: BuildToolData & { runnerId?: string }): ReactElement {
  const columnCount = getColumnCount(useWindowDimensions().width);
  const [openPart, setOpenPart] = useState<PartGroup | null>(null);
  const groups = useMemo(() => groupKitByRunner(partIndex), [partIndex]);
  const items = useMemo(
    () => groups.flatMap(group => createItems(group, columnCount)),
    [groups, columnCount],
  );
  const runnerIndex = items.findIndex(item => item.key === runnerId);

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        initialScrollIndex={runnerIndex > 0 ? runnerIndex : undefined}
        contentContainerStyle={LIST_PADDING}
        ListHeaderComponent={<RunnerSummary build={build} groups={groups} />}
        renderItem={({ item }) =>
          item.type === 'runner' ? (
            <RunnerUsageHeader build={build} group={item.group} />
          ) : (
            <NumberGridRow
              buildId={build.buildId}
              parts={item.parts}
              defects={defects}
              columnCount={columnCount}
              isFirst={item.isFirst}
              isLast={item.isLast}
              onOpen={setOpenPart}
            />
          )
        }
      />
      {openPart && (
        <PartSheet
          build={build}
          partIndex={partIndex}
          part={openPart}
          onDismiss={() => setOpenPart(null)}
        />
      )}
    </>
  );
}

/** Each grid row is an item of its own, so that a runner of 99 numbers is virtualized too. */
function createItems(group: RunnerGroup, columnCount: number): RunnerItem[] {
  const rows = chunk(group.parts, columnCount);
  return [
    { type: 'runner', key: group.runner.id, group },
    ...rows.map((parts, index): RunnerItem => ({
      type: 'numbers',
      key: `${group.runner.id}/${index}`,
      parts,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}
