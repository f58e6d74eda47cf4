import type { StaticScreenProps } from '@react-navigation/native';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { CatalogFailureBanner } from '@/components/catalog/CatalogFailureBanner';
import { SavedResults } from '@/components/catalog/SavedResults';
import { ServerResults } from '@/components/catalog/ServerResults';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { SearchPill } from '@/components/common/SearchPill';
import { TabHeader } from '@/components/common/TabHeader';
import { GradeFilter } from '@/components/kit/GradeFilter';
import { isSearchTextTooShort, MIN_SEARCH_TEXT_LENGTH } from '@/domain/catalog';
import { collapseWhitespace } from '@/domain/kitFields';
import { useCatalogSearch } from '@/hooks/useCatalog';
import { useOnNavigate } from '@/hooks/useOnNavigate';
import { usePreference } from '@/hooks/usePreferences';
import { GUTTER, SPACING } from '@/theme/metrics';

const SEARCH_DEBOUNCE_MS = 250;

export function CatalogScreen({
  route,
}: StaticScreenProps<{ searchText: string } | undefined>): ReactElement {
  const [typedText, setTypedText] = useState('');
  useOnNavigate(route.params, ({ searchText }) => setTypedText(searchText));
  const [text] = useDebounce(collapseWhitespace(typedText), SEARCH_DEBOUNCE_MS);
  const [grade, setGrade] = usePreference('catalogGrade');
  const filter = useMemo(() => ({ text, grade }), [text, grade]);
  const search = useCatalogSearch(filter);

  function renderResults(): ReactElement {
    if (isSearchTextTooShort(text)) {
      return (
        <EmptyState
          icon={TextCursorInput}
          title="Keep typing"
          message={`Type at least ${MIN_SEARCH_TEXT_LENGTH} characters of a kit’s name or model number.`}
        />
      );
    }
    return search.failure === null ? (
      <ServerResults filter={filter} search={search} onClearGrade={() => setGrade(null)} />
    ) : (
      <SavedResults filter={filter} />
    );
  }

  return (
    <Screen isTab>
      <TabHeader title="Catalog" />
      {search.failure !== null && (
        <View style={styles.banner}>
          <CatalogFailureBanner request={search} />
        </View>
      )}
      <View style={styles.results}>{renderResults()}</View>
      <ScreenFooter>
        <GradeFilter selectedGrade={grade} onSelect={setGrade} />
        <SearchPill label="Search catalog" value={typedText} onChangeText={setTypedText} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  results: { flex: 1 },
});
