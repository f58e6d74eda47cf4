import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';

import { LIST_PADDING } from '@/components/common/ScrollContent';
import { isBuildActive } from '@/domain/build';
import type { PartEntry } from '@/domain/partIndex';
import { type BuildProgress, isPartDone } from '@/domain/progress';
import { groupByRunner, type PartGroup, type RunnerGroup } from '@/domain/runnerGroups';
import { type BuildData, useProgressReader } from '@/hooks/useBuild';
import type { ProgressActions } from '@/hooks/useProgressActions';

import { PartRow } from './PartRow';
import { RunnerHeader } from './RunnerHeader';

type ChecklistItem =
  | { type: 'runner'; key: string; group: RunnerGroup }
  | { type: 'part'; key: string; part: PartGroup; isLast: boolean };

interface PartChecklistProps extends BuildData {
  entries: readonly PartEntry[];
  actions: ProgressActions;
  describePart(part: PartGroup): string | null;
}

/** Lists parts by runner, and opens at the first one that is not done. */
export function PartChecklist({
  build,
  partIndex,
  entries,
  actions,
  describePart,
}: PartChecklistProps): ReactElement {
  const { buildId } = build;
  const readProgress = useProgressReader(buildId);
  const items = useMemo(
    () => groupByRunner(partIndex.runners, entries).flatMap(createItems),
    [partIndex, entries],
  );
  const [initialScrollIndex] = useState(() => findInitialIndex(items, readProgress()));

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      initialScrollIndex={initialScrollIndex}
      contentContainerStyle={LIST_PADDING}
      renderItem={({ item }) =>
        item.type === 'runner' ? (
          <RunnerHeader buildId={buildId} group={item.group} />
        ) : (
          <PartRow
            buildId={buildId}
            part={item.part}
            note={describePart(item.part)}
            isLast={item.isLast}
            isReadOnly={!isBuildActive(build.state)}
            actions={actions}
          />
        )
      }
    />
  );
}

function createItems(group: RunnerGroup): ChecklistItem[] {
  const lastPart = group.parts.at(-1);
  return [
    { type: 'runner', key: group.runner.id, group },
    ...group.parts.map((part): ChecklistItem => ({
      type: 'part',
      key: part.partId,
      part,
      isLast: part === lastPart,
    })),
  ];
}

/** Points one item above the first open part, which shows its runner or the previous part. */
function findInitialIndex(items: ChecklistItem[], progress: BuildProgress): number | undefined {
  const openIndex = items.findIndex(
    item => item.type === 'part' && item.part.entries.some(entry => !isPartDone(progress, entry)),
  );
  return openIndex > 1 ? openIndex - 1 : undefined;
}
