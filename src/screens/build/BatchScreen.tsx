import type { StaticScreenProps } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useMemo, useState } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { BatchChooser } from '@/components/parts/BatchChooser';
import { ChecklistToolbar } from '@/components/parts/ChecklistToolbar';
import { PartChecklist } from '@/components/parts/PartChecklist';
import { type IndexedSection, listEntries } from '@/domain/partIndex';
import type { PartGroup } from '@/domain/runnerGroups';
import { useBatchSectionIds } from '@/hooks/useBatch';
import { type BuildData, useBuildData, useRecordActivity } from '@/hooks/useBuild';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useProgressActions } from '@/hooks/useProgressActions';

const MAX_NAMED_SECTION_COUNT = 3;

export function BatchScreen({ route }: StaticScreenProps<{ buildId: string }>): ReactElement {
  const { buildId } = route.params;
  const buildQuery = useBuildData(buildId);
  const batchQuery = useBatchSectionIds(buildId);
  useKeepAwake();
  const fallbackHeader = <StackHeader title="Batch" />;
  return (
    <Screen>
      <QueryContent query={buildQuery} fallbackHeader={fallbackHeader}>
        {data => (
          <QueryContent query={batchQuery} fallbackHeader={fallbackHeader}>
            {sectionIds => <Batch {...data} sectionIds={sectionIds} />}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}

function Batch({
  build,
  partIndex,
  sectionIds,
}: BuildData & { sectionIds: string[] }): ReactElement {
  const [isChoosing, setIsChoosing] = useState(sectionIds.length === 0);
  const sections = useMemo(
    () => partIndex.sections.filter(section => sectionIds.includes(section.id)),
    [partIndex, sectionIds],
  );
  const chooseButton = {
    label: 'Choose sections',
    icon: ListChecks,
    onPress: () => setIsChoosing(true),
  };

  return (
    <>
      {sections.length === 0 ? (
        <>
          <StackHeader title="Batch" subtitle={build.name} />
          <EmptyState
            title="Pick up each runner once"
            message="Choose several sections, such as both legs, and cut them from one list."
          >
            <PrimaryButton {...chooseButton} />
          </EmptyState>
        </>
      ) : (
        <>
          <StackHeader title="Batch" subtitle={describeBatch(sections, partIndex.sections.length)}>
            <IconButton {...chooseButton} />
          </StackHeader>
          <BatchList
            key={sectionIds.join()}
            build={build}
            partIndex={partIndex}
            sections={sections}
          />
        </>
      )}
      {isChoosing && (
        <BatchChooser
          buildId={build.buildId}
          sections={partIndex.sections}
          initialSectionIds={sectionIds}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

function BatchList({
  build,
  partIndex,
  sections,
}: BuildData & { sections: IndexedSection[] }): ReactElement {
  const actions = useProgressActions({ build, partIndex });
  const entries = useMemo(() => listEntries(sections), [sections]);
  useRecordActivity(build.buildId);
  return (
    <>
      <ChecklistToolbar build={build} sections={sections} actions={actions} />
      <PartChecklist
        build={build}
        partIndex={partIndex}
        entries={entries}
        actions={actions}
        describePart={describeSections}
      />
    </>
  );
}

function describeBatch(sections: readonly IndexedSection[], kitSectionCount: number): string {
  if (sections.length <= MAX_NAMED_SECTION_COUNT) {
    return sections.map(section => section.name).join(', ');
  }
  return sections.length === kitSectionCount
    ? `All ${kitSectionCount} sections`
    : `${sections.length} of ${kitSectionCount} sections`;
}

/** Says how a row's total splits, so that the builder can sort the pieces while cutting. */
function describeSections({ entries }: PartGroup): string {
  const names = entries
    .slice(0, MAX_NAMED_SECTION_COUNT)
    .map(({ sectionName, quantity }) =>
      entries.length > 1 && quantity > 1 ? `${sectionName} ×${quantity}` : sectionName,
    );
  const unnamedCount = entries.length - names.length;
  return unnamedCount > 0 ? `${names.join(', ')} and ${unnamedCount} more` : names.join(', ');
}
