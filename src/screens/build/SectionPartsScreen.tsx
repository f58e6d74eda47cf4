import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { BuildMainAction } from '@/components/build/BuildMainAction';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { PartChecklist } from '@/components/parts/PartChecklist';
import { SectionToolbar } from '@/components/parts/SectionToolbar';
import { isBuildActive } from '@/domain/build';
import { joinDetails } from '@/domain/formatText';
import type { IndexedSection, PartIndex } from '@/domain/partIndex';
import { findNextOpenSection } from '@/domain/progress';
import { type BuildData, useBuildData, useProgress, useRecordActivity } from '@/hooks/useBuild';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useProgressActions } from '@/hooks/useProgressActions';

type SectionPartsProps = BuildData & { section: IndexedSection };

/** Opens at the part with `partId` if that is given. */
export function SectionPartsScreen({
  route,
}: StaticScreenProps<{ buildId: string; sectionId: string; partId?: string }>): ReactElement {
  const { buildId, sectionId, partId } = route.params;
  const buildQuery = useBuildData(buildId);
  useKeepAwake();
  return (
    <Screen>
      <QueryContent query={buildQuery} fallbackHeader={<StackHeader title="Section" />}>
        {data => {
          const section = data.partIndex.sectionsById.get(sectionId);
          if (section === undefined) return <RemovedSection />;
          // Reopening a build counts as opening the section, which records it as the current one.
          const key = [sectionId, partId, isBuildActive(data.build.state)].join();
          return <SectionParts key={key} {...data} section={section} partId={partId} />;
        }}
      </QueryContent>
    </Screen>
  );
}

function SectionParts({
  build,
  partIndex,
  section,
  partId,
}: SectionPartsProps & { partId?: string }): ReactElement {
  const navigation = useNavigation();
  const { buildId } = build;
  const actions = useProgressActions({ build, partIndex });
  useRecordActivity(buildId, section.id);
  const position = `section ${section.sectionNo} of ${partIndex.sections.length}`;
  const nextButton = <NextSectionButton build={build} partIndex={partIndex} section={section} />;

  return (
    <>
      <StackHeader title={section.name} subtitle={joinDetails(build.name, position)}>
        <IconButton
          label="Manual"
          icon={BookOpen}
          onPress={() => navigation.navigate('Manual', { buildId, sectionId: section.id })}
        />
      </StackHeader>
      <SectionToolbar build={build} section={section} actions={actions} />
      <PartChecklist
        build={build}
        partIndex={partIndex}
        entries={section.entries}
        actions={actions}
        highlightedPartId={partId}
        describePart={part => describeOtherSections(partIndex, part.partId, section.id)}
      />
      <ScreenFooter>
        {isBuildActive(build.state) ? (
          <BuildMainAction build={build}>{nextButton}</BuildMainAction>
        ) : (
          nextButton
        )}
      </ScreenFooter>
    </>
  );
}

function NextSectionButton({ build, partIndex, section }: SectionPartsProps): ReactElement {
  const navigation = useNavigation();
  const { buildId } = build;
  const next = useProgress(buildId, progress => {
    // A build that cannot be ticked is browsed in order. `sectionNo` counts from 1.
    const nextSection = isBuildActive(build.state)
      ? findNextOpenSection(partIndex, progress, section)
      : partIndex.sections[section.sectionNo];
    return nextSection ? { id: nextSection.id, name: nextSection.name } : null;
  });

  if (next === null) {
    const openBuild = (): void => navigation.navigate('BuildDetail', { buildId }, { pop: true });
    return <PrimaryButton label="Back to build" icon={ListChecks} onPress={openBuild} />;
  }
  return (
    <PrimaryButton
      label={`Next: ${next.name}`}
      icon={ArrowRight}
      onPress={() =>
        navigation.dispatch(CommonActions.setParams({ sectionId: next.id, partId: undefined }))
      }
    />
  );
}

function RemovedSection(): ReactElement {
  return (
    <>
      <StackHeader title="Section" />
      <EmptyState
        icon={SearchX}
        title="This section was removed"
        message="Go back to see the sections that the kit has now."
      />
    </>
  );
}

function describeOtherSections(
  partIndex: PartIndex,
  partId: string,
  sectionId: string,
): string | null {
  const entries = partIndex.entriesByPartId[partId] ?? [];
  const [first, ...rest] = entries.filter(entry => entry.sectionId !== sectionId);
  if (first === undefined) return null;
  return `Also in ${rest.length === 0 ? first.sectionName : `${rest.length + 1} sections`}`;
}
