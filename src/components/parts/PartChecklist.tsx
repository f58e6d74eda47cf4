import { FlashList } from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Eye from 'lucide-react-native/icons/eye';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryContent } from '@/components/common/QueryContent';
import { LIST_PADDING } from '@/components/common/ScrollContent';
import { isBuildActive } from '@/domain/build';
import { createChecklistItems, findScrollIndex, isPartGroupDone } from '@/domain/checklist';
import { formatCount } from '@/domain/formatText';
import type { BuildDefects } from '@/domain/partDefect';
import type { PartEntry } from '@/domain/partIndex';
import { groupByRunner, type PartGroup } from '@/domain/runnerGroups';
import { type BuildData, useProgressReader } from '@/hooks/useBuild';
import { useDefects } from '@/hooks/useDefects';
import { useHiddenParts } from '@/hooks/useHiddenParts';
import { usePreference } from '@/hooks/usePreferences';
import type { ProgressActions } from '@/hooks/useProgressActions';
import { SPACING } from '@/theme/metrics';

import { NoPartsState } from './NoPartsState';
import { PartRow } from './PartRow';
import { PartSheet } from './PartSheet';
import { RunnerHeader } from './RunnerHeader';

interface PartChecklistProps extends BuildData {
  entries: readonly PartEntry[];
  actions: ProgressActions;
  /** This part is scrolled into view and is never hidden. */
  highlightedPartId?: string;
  describePart(part: PartGroup): string | null;
}

interface ChecklistRowsProps extends PartChecklistProps {
  defects: BuildDefects;
  hidesDoneParts: boolean;
  onShowDoneParts(): void;
  onOpenPart(part: PartGroup): void;
}

/** Lists parts by runner, and opens at the first one that is not done. */
export function PartChecklist(props: PartChecklistProps): ReactElement {
  const { build, partIndex, entries } = props;
  const defectsQuery = useDefects(build.buildId);
  const [hidesDoneParts, setHidesDoneParts] = usePreference('hidesDoneParts');
  const [openPart, setOpenPart] = useState<PartGroup | null>(null);

  if (entries.length === 0) return <NoPartsState kitId={build.kitId} />;
  return (
    <QueryContent query={defectsQuery}>
      {defects => (
        <>
          <ChecklistRows
            key={String(hidesDoneParts)}
            {...props}
            defects={defects}
            hidesDoneParts={hidesDoneParts}
            onShowDoneParts={() => setHidesDoneParts(false)}
            onOpenPart={setOpenPart}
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
      )}
    </QueryContent>
  );
}

function ChecklistRows({
  build: { buildId, state },
  partIndex,
  entries,
  actions,
  highlightedPartId,
  describePart,
  defects,
  hidesDoneParts,
  onShowDoneParts,
  onOpenPart,
}: ChecklistRowsProps): ReactElement {
  const readProgress = useProgressReader(buildId);
  const groups = useMemo(() => groupByRunner(partIndex.runners, entries), [partIndex, entries]);
  const hideableParts = useMemo(() => {
    if (!hidesDoneParts) return [];
    return groups.flatMap(group => group.parts).filter(part => part.partId !== highlightedPartId);
  }, [groups, hidesDoneParts, highlightedPartId]);
  const { hiddenPartIds, isTapLocked } = useHiddenParts(buildId, hideableParts);
  const items = useMemo(() => createChecklistItems(groups, hiddenPartIds), [groups, hiddenPartIds]);
  const [initialIndex] = useState(() => {
    const progress = readProgress();
    return findScrollIndex(items, part =>
      highlightedPartId ? part.partId === highlightedPartId : !isPartGroupDone(progress, part),
    );
  });

  const showButton = (
    <Button
      label={`Show ${formatCount(hiddenPartIds.size, 'finished part')}`}
      icon={Eye}
      variant="link"
      style={styles.showButton}
      onPress={onShowDoneParts}
    />
  );
  if (items.length === 0) {
    return (
      <EmptyState
        icon={CheckCheck}
        title="All cut and cleaned"
        message="Every part here is ready to assemble."
      >
        {showButton}
      </EmptyState>
    );
  }
  return (
    <View style={[styles.list, isTapLocked && styles.locked]}>
      <FlashList
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        contentContainerStyle={LIST_PADDING}
        ListFooterComponent={hiddenPartIds.size > 0 ? showButton : null}
        renderItem={({ item }) =>
          item.type === 'runner' ? (
            <RunnerHeader buildId={buildId} group={item.group} />
          ) : (
            <PartRow
              buildId={buildId}
              part={item.part}
              note={describePart(item.part)}
              defectKind={defects[item.key]?.kind}
              isHighlighted={item.key === highlightedPartId}
              isLast={item.isLast}
              isReadOnly={!isBuildActive(state)}
              actions={actions}
              onOpen={onOpenPart}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  locked: { pointerEvents: 'box-only' },
  showButton: { marginTop: SPACING.xs },
});
