import { FlashList } from '@shopify/flash-list';
import BookOpen from 'lucide-react-native/icons/book-open';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Puzzle from 'lucide-react-native/icons/puzzle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { LIST_PADDING } from '@/components/common/ScrollContent';
import { SectionTitle } from '@/components/common/SectionTitle';
import { StatisticTile } from '@/components/common/StatisticTile';
import { RunnerBadge } from '@/components/kit/RunnerBadge';
import type { CatalogKit } from '@/domain/catalog';
import { formatCount } from '@/domain/formatText';
import type { KitDefinition, Runner } from '@/domain/kit';
import { createPartIndex, sumQuantity } from '@/domain/partIndex';
import { SPACING } from '@/theme/metrics';

import { CatalogNotice } from './CatalogNotice';
import { CatalogPageStrip } from './CatalogPageStrip';
import { CatalogSectionRow } from './CatalogSectionRow';

interface CatalogKitContentsProps {
  kit: CatalogKit;
  /** Scrolls above the contents. */
  header: ReactNode;
}

export function CatalogKitContents({ kit, header }: CatalogKitContentsProps): ReactElement {
  const { definition, skippedRecords } = kit;
  const { runners, sections } = useMemo(() => createPartIndex(definition), [definition]);
  const hasPartList = sections.length > 0;
  return (
    <FlashList
      tabIndex={0}
      data={sections}
      keyExtractor={section => section.id}
      renderItem={({ item }) => (
        <CatalogSectionRow section={item} isLast={item.sectionNo === sections.length} />
      )}
      contentContainerStyle={LIST_PADDING}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {skippedRecords.length > 0 && (
            <Banner
              message="This kit is incomplete. Some of its catalog data is damaged and was left out."
              icon={TriangleAlert}
              tone="warning"
            />
          )}
          {hasPartList && <Statistics definition={definition} />}
          {definition.pages.length > 0 && <ManualPreview definition={definition} />}
          {runners.length > 0 && <RunnerOverview runners={runners} />}
          {hasPartList && <SectionTitle title="Sections" />}
        </View>
      }
      ListEmptyComponent={
        <CatalogNotice
          icon={ListChecks}
          title="No part list yet"
          message="Add the kit to keep track of it. You can type its parts in from the paper manual at any time."
        />
      }
    />
  );
}

function Statistics({ definition }: { definition: KitDefinition }): ReactElement {
  const { sectionParts, runners, sections, pages } = definition;
  return (
    <>
      <Row style={styles.tiles}>
        <StatisticTile
          value={sumQuantity(sectionParts)}
          label="Parts"
          icon={Puzzle}
          tone="accent"
        />
        <StatisticTile value={runners.length} label="Runners" icon={Grid3x3} tone="info" />
      </Row>
      <Row style={styles.tiles}>
        <StatisticTile value={sections.length} label="Sections" icon={ListChecks} tone="success" />
        <StatisticTile value={pages.length} label="Pages" icon={BookOpen} tone="warning" />
      </Row>
    </>
  );
}

function ManualPreview({ definition }: { definition: KitDefinition }): ReactElement {
  const { pages, steps } = definition;
  const detail = steps.length > 0 ? formatCount(steps.length, 'step') : undefined;
  return (
    <View style={styles.group}>
      <SectionTitle title="Manual" detail={detail} />
      <CatalogPageStrip pages={pages} />
    </View>
  );
}

function RunnerOverview({ runners }: { runners: readonly Runner[] }): ReactElement {
  return (
    <View style={styles.group}>
      <SectionTitle title="Runners" />
      <Card style={styles.runners}>
        {runners.map(runner => (
          <RunnerBadge key={runner.id} runner={runner} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  tiles: { columnGap: SPACING.md },
  group: { gap: SPACING.sm },
  runners: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.md },
});
