import { useIsFocused, useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { ScreenFooter } from '@/components/common/Screen';
import { SearchPill } from '@/components/common/SearchPill';
import { GradeFilter } from '@/components/kit/GradeFilter';
import type { BuildSummary } from '@/domain/buildSummary';
import { type BuildFilter, searchBuilds } from '@/domain/collection/searchBuilds';
import { sortBuilds } from '@/domain/collection/sortBuilds';
import { formatCount } from '@/domain/formatText';
import type { Grade } from '@/domain/kit';
import { useAndroidBack } from '@/hooks/useAndroidBack';

import { BuildList } from './BuildList';
import { SortBar, type SortProps } from './SortBar';

interface SearchProps extends SortProps {
  builds: readonly BuildSummary[];
}

/** Searches all three segments at once. */
export function CollectionSearch({
  onClose,
  ...props
}: SearchProps & { onClose(): void }): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [grade, setGrade] = useState<Grade | null>(null);
  // The field and the chips answer first, and the results follow.
  const deferredSearchText = useDeferredValue(searchText);
  const deferredGrade = useDeferredValue(grade);

  useAndroidBack(onClose, useIsFocused());

  return (
    <>
      <SearchResults {...props} searchText={deferredSearchText} grade={deferredGrade} />
      <ScreenFooter>
        <GradeFilter selectedGrade={grade} onSelect={setGrade} />
        <SearchPill
          label="Search your kits"
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
        />
      </ScreenFooter>
    </>
  );
}

const SearchResults = memo(function SearchResults({
  builds,
  searchText,
  grade,
  sortOrder,
  onSort,
}: SearchProps & BuildFilter): ReactElement {
  const sortedBuilds = useMemo(() => sortBuilds(builds, sortOrder), [builds, sortOrder]);
  const results = useMemo(
    () => searchBuilds(sortedBuilds, { searchText, grade }),
    [sortedBuilds, searchText, grade],
  );
  if (results.length === 0) return <NoMatches searchText={searchText.trim()} grade={grade} />;

  const total = formatCount(builds.length, 'kit');
  const summary = results.length === builds.length ? total : `${results.length} of ${total}`;
  return (
    <BuildList
      builds={results}
      showsSegments
      scrollResetKey={`${grade} ${searchText}`}
      header={<SortBar summary={summary} sortOrder={sortOrder} onSort={onSort} />}
    />
  );
});

function NoMatches({ searchText, grade }: BuildFilter): ReactElement {
  const navigation = useNavigation();
  const kit = grade === null ? 'kit' : `${grade} kit`;
  return (
    <EmptyState
      icon={SearchX}
      title={grade === null ? 'Not in your collection' : 'Not in this grade'}
      message={
        searchText === ''
          ? `You have no ${kit} yet.`
          : `No ${kit} of yours matches “${searchText}”.`
      }
    >
      <PrimaryButton
        label="Look in the catalog"
        icon={Search}
        onPress={() => navigation.navigate('Tabs', { screen: 'Catalog', params: { searchText } })}
      />
      <Button
        label="Add it yourself"
        variant="link"
        onPress={() => navigation.navigate('KitEditor', { initialName: searchText })}
      />
    </EmptyState>
  );
}
