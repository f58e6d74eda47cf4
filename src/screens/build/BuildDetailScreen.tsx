import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BuildMainAction } from '@/components/build/BuildMainAction';
import { BuildOverview } from '@/components/build/BuildOverview';
import { BuildShortcuts } from '@/components/build/BuildShortcuts';
import { DefectSummaryRow } from '@/components/build/DefectSummaryRow';
import { KitNotesRow } from '@/components/build/KitNotesRow';
import { SectionRow } from '@/components/build/SectionRow';
import { DoubleRule } from '@/components/common/DoubleRule';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { LIST_PADDING } from '@/components/common/ScrollContent';
import { StackHeader } from '@/components/common/StackHeader';
import { isBuildActive } from '@/domain/build';
import { findResumeSection } from '@/domain/progress';
import { type BuildData, useBuildData, useProgress } from '@/hooks/useBuild';
import { useBuildMenu } from '@/hooks/useBuildMenu';
import { SPACING } from '@/theme/metrics';

export function BuildDetailScreen({ route }: StaticScreenProps<{ buildId: string }>): ReactElement {
  const navigation = useNavigation();
  const showBuildMenu = useBuildMenu();
  const buildQuery = useBuildData(route.params.buildId);
  const build = buildQuery.data?.build;
  return (
    <Screen>
      <StackHeader title="Build">
        {build && (
          <IconButton
            label="Build menu"
            icon={Ellipsis}
            onPress={() => showBuildMenu(build, () => navigation.goBack())}
          />
        )}
      </StackHeader>
      <QueryContent query={buildQuery}>{data => <BuildDetail {...data} />}</QueryContent>
    </Screen>
  );
}

function BuildDetail({ build, partIndex }: BuildData): ReactElement {
  const navigation = useNavigation();
  const { buildId, currentSectionId } = build;
  const resumeSectionId = useProgress(
    buildId,
    progress => findResumeSection(partIndex, progress, currentSectionId)?.id ?? null,
  );
  const resumeSection = partIndex.sections.find(section => section.id === resumeSectionId);

  return (
    <>
      <FlashList
        data={partIndex.sections}
        keyExtractor={section => section.id}
        renderItem={({ item }) => (
          <SectionRow
            buildId={buildId}
            section={item}
            isCurrent={isBuildActive(build.state) && item === resumeSection}
            isLast={item.sectionNo === partIndex.sections.length}
          />
        )}
        contentContainerStyle={LIST_PADDING}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.header}>
            <BuildOverview build={build} />
            <DoubleRule />
            <BuildShortcuts build={build} />
            <KitNotesRow build={build} />
            <DefectSummaryRow build={build} partIndex={partIndex} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={ListPlus}
            title="No part list yet"
            message="Enter the runners and sections from the manual, and every part gets a box to tick."
          />
        }
      />
      <ScreenFooter>
        <BuildMainAction build={build}>
          {resumeSection && (
            <PrimaryButton
              label={`Resume ${resumeSection.name}`}
              icon={Play}
              onPress={() =>
                navigation.navigate('SectionParts', { buildId, sectionId: resumeSection.id })
              }
            />
          )}
        </BuildMainAction>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md + 2, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
