import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/common/Row';
import { LIST_PADDING } from '@/components/common/ScrollContent';
import { SectionTitle } from '@/components/common/SectionTitle';
import { KitCardSeparator } from '@/components/kit/KitCard';
import type { CatalogSummary } from '@/domain/catalog';
import { useAddCatalogKit } from '@/hooks/useAddCatalogKit';
import { useOwnedCatalogIds } from '@/hooks/useCatalog';
import { SPACING } from '@/theme/metrics';

import { CatalogCard } from './CatalogCard';

interface CatalogListProps {
  title: string;
  summaries: readonly CatalogSummary[];
  titleAccessory?: ReactNode;
  footer?: ReactElement;
  onEndReached?(): void;
}

export function CatalogList({
  title,
  summaries,
  titleAccessory,
  footer,
  onEndReached,
}: CatalogListProps): ReactElement {
  const ownedIds = useOwnedCatalogIds();
  const addKit = useAddCatalogKit();
  return (
    <FlashList
      testID="catalog-list"
      data={summaries}
      keyExtractor={summary => summary.catalogId}
      renderItem={({ item }) => (
        <CatalogCard
          summary={item}
          isOwned={ownedIds?.has(item.catalogId) ?? false}
          onAdd={addKit}
        />
      )}
      ItemSeparatorComponent={KitCardSeparator}
      ListHeaderComponent={
        <Row style={styles.header}>
          <SectionTitle title={title} />
          {titleAccessory}
        </Row>
      }
      ListFooterComponent={footer}
      contentContainerStyle={LIST_PADDING}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', paddingBottom: SPACING.sm },
});
