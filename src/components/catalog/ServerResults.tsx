import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { type CatalogFilter, getFilterKey } from '@/domain/catalog';
import { shortenKitName } from '@/domain/kitFields';
import type { CatalogSearch } from '@/hooks/useCatalog';
import { GUTTER, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { CatalogList } from './CatalogList';
import { CatalogSkeleton } from './CatalogSkeleton';

const SKELETON_ROW_COUNT = 6;

interface ServerResultsProps {
  filter: CatalogFilter;
  search: CatalogSearch;
  onClearGrade(): void;
}

export function ServerResults({ filter, search, onClearGrade }: ServerResultsProps): ReactElement {
  const { colors } = useTheme();
  const { summaries, isSearching, nextPage, loadNextPage } = search;

  if (summaries.length === 0 && isSearching) {
    return (
      <View style={styles.skeleton}>
        <CatalogSkeleton rowCount={SKELETON_ROW_COUNT} />
      </View>
    );
  }
  if (summaries.length === 0 && nextPage === 'none') {
    return <NoResults filter={filter} onClearGrade={onClearGrade} />;
  }
  return (
    <CatalogList
      key={getFilterKey(filter)}
      title={isSearching ? 'Searching…' : getTitle(filter)}
      titleAccessory={
        isSearching && <ActivityIndicator aria-label="Loading" color={colors.accent} />
      }
      summaries={summaries}
      footer={<NextPageFooter nextPage={nextPage} loadNextPage={loadNextPage} />}
      onEndReached={nextPage === 'available' ? loadNextPage : undefined}
    />
  );
}

function getTitle({ text, grade }: CatalogFilter): string {
  if (text === '') return grade === null ? 'Browse kits' : `Browse ${grade} kits`;
  return grade === null ? 'Results' : `Results in ${grade}`;
}

function NextPageFooter({
  nextPage,
  loadNextPage,
}: Pick<CatalogSearch, 'nextPage' | 'loadNextPage'>): ReactElement | null {
  const { colors } = useTheme();
  if (nextPage === 'none') return null;
  return (
    <View style={styles.footer}>
      {nextPage === 'available' && <Button label="Show more kits" onPress={loadNextPage} />}
      {nextPage === 'loading' && (
        <ActivityIndicator aria-label="Loading more kits" color={colors.accent} />
      )}
      {nextPage === 'failed' && (
        <Banner
          message="Couldn’t load more kits"
          icon={CloudAlert}
          tone="accent"
          action={{ label: 'Retry', onPress: loadNextPage }}
        />
      )}
    </View>
  );
}

function NoResults({
  filter: { text, grade },
  onClearGrade,
}: Omit<ServerResultsProps, 'search'>): ReactElement {
  const navigation = useNavigation();
  const kits = grade === null ? 'kits' : `${grade} kits`;
  const finding = text === '' ? `The catalog has no ${kits} yet.` : `No ${kits} match “${text}”.`;
  return (
    <EmptyState
      icon={SearchX}
      title="No kits found"
      message={`${finding} You can create the kit yourself.`}
    >
      <PrimaryButton
        label="Create custom kit"
        icon={PencilRuler}
        onPress={() => navigation.navigate('KitEditor', { initialName: shortenKitName(text).name })}
      />
      {grade !== null && <Button label="Search all grades" variant="link" onPress={onClearGrade} />}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, paddingHorizontal: GUTTER },
  footer: { minHeight: 56, justifyContent: 'center', paddingTop: SPACING.md },
});
