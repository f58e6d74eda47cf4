import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { QueryContent } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { ScreenFooter } from '@/components/common/Screen';
import { LIST_PADDING } from '@/components/common/ScrollContent';
import { SearchPill } from '@/components/common/SearchPill';
import { PartChip } from '@/components/kit/PartChip';
import { DefectSheet } from '@/components/parts/DefectSheet';
import { PartResultCard } from '@/components/parts/PartResultCard';
import type { Runner } from '@/domain/kit';
import { groupKitByRunner, type PartGroup } from '@/domain/runnerGroups';
import { searchParts } from '@/domain/searchParts';
import { useManual } from '@/hooks/useKit';
import { SPACING } from '@/theme/metrics';

import { type BuildToolData, BuildToolScreen } from './BuildToolScreen';

export function PartSearchScreen({ route }: StaticScreenProps<{ buildId: string }>): ReactElement {
  return (
    <BuildToolScreen buildId={route.params.buildId} title="Find a part">
      {data => <PartSearch {...data} />}
    </BuildToolScreen>
  );
}

function PartSearch({
  build: { buildId, kitId },
  partIndex,
  defects,
}: BuildToolData): ReactElement {
  const manualQuery = useManual(kitId);
  const [text, setText] = useState('');
  const [flaggedPart, setFlaggedPart] = useState<PartGroup | null>(null);
  const searchText = useDeferredValue(text.trim());
  const groups = useMemo(() => groupKitByRunner(partIndex), [partIndex]);
  const parts = useMemo(() => searchParts(groups, searchText), [groups, searchText]);
  const usedRunners = groups.filter(group => group.parts.length > 0).map(group => group.runner);
  const listRef = useRef<FlashListRef<PartGroup>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [searchText]);

  return (
    <>
      <QueryContent query={manualQuery}>
        {({ steps }) =>
          parts.length === 0 ? (
            <SearchHint searchText={searchText} runners={usedRunners} onSearch={setText} />
          ) : (
            <FlashList
              ref={listRef}
              maintainVisibleContentPosition={{ disabled: true }}
              data={parts}
              keyExtractor={part => part.partId}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={LIST_PADDING}
              renderItem={({ item }) => (
                <PartResultCard
                  buildId={buildId}
                  part={item}
                  steps={steps}
                  defectKind={defects[item.partId]?.kind}
                  onFlag={setFlaggedPart}
                />
              )}
            />
          )
        }
      </QueryContent>
      <ScreenFooter>
        <SearchPill
          label="Part label"
          autoFocus
          autoCapitalize="characters"
          value={text}
          onChangeText={setText}
        />
      </ScreenFooter>
      {flaggedPart && (
        <DefectSheet
          buildId={buildId}
          part={flaggedPart}
          defect={defects[flaggedPart.partId]}
          initialKind={defects[flaggedPart.partId]?.kind ?? 'missing'}
          onDismiss={() => setFlaggedPart(null)}
        />
      )}
    </>
  );
}

interface SearchHintProps {
  searchText: string;
  runners: readonly Runner[];
  onSearch(text: string): void;
}

function SearchHint({ searchText, runners, onSearch }: SearchHintProps): ReactElement {
  const isBlank = searchText === '';
  return (
    <EmptyState
      icon={isBlank ? ScanSearch : SearchX}
      title={isBlank ? 'Where does this part go?' : `No part “${searchText}”`}
      message={
        isBlank
          ? 'Type its label, like B14, or only its number. Or start from a runner.'
          : 'No section uses it, so it may be a spare. Check the label, or start from a runner.'
      }
    >
      <Row isWrapping style={styles.runners}>
        {runners.map(({ id, code, colour }) => (
          <PartChip
            key={id}
            aria-label={`Runner ${code}`}
            label={code}
            runnerColour={colour}
            onPress={() => onSearch(`${code}-`)}
          />
        ))}
      </Row>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  runners: { justifyContent: 'center', rowGap: SPACING.sm },
});
