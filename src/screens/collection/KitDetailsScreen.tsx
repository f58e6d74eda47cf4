import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import type { ScrollView, TextInput } from 'react-native';

import { BuildDatesCard } from '@/components/collection/BuildDatesCard';
import { CoverButtons } from '@/components/collection/CoverButtons';
import { CoverHero } from '@/components/collection/CoverHero';
import { NotesField } from '@/components/collection/NotesField';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { StackHeader } from '@/components/common/StackHeader';
import type { BuildSummary } from '@/domain/buildSummary';
import { formatDate, joinDetails } from '@/domain/formatText';
import { useBuildSummary } from '@/hooks/useBuild';
import { useKitNotes } from '@/hooks/useKitDetails';

export function KitDetailsScreen({ route }: StaticScreenProps<{ buildId: string }>): ReactElement {
  const buildQuery = useBuildSummary(route.params.buildId);
  return (
    <Screen>
      <StackHeader title="Notes and photo" />
      <QueryContent query={buildQuery}>{build => <KitDetails build={build} />}</QueryContent>
    </Screen>
  );
}

function KitDetails({ build }: { build: BuildSummary }): ReactElement {
  const notesQuery = useKitNotes(build.kitId);
  const scrollViewRef = useRef<ScrollView>(null);
  const notesInputRef = useRef<TextInput>(null);

  /** The notes are last on the screen, where the keyboard would cover them. */
  function revealFocusedNotes(): void {
    if (notesInputRef.current?.isFocused()) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <QueryContent query={notesQuery}>
      {notes => (
        <ScrollContent
          ref={scrollViewRef}
          onLayout={revealFocusedNotes}
          onContentSizeChange={revealFocusedNotes}
        >
          <CoverHero
            build={build}
            details={joinDetails(build.scale, `added ${formatDate(build.createdAt)}`)}
          />
          <CoverButtons build={build} />
          <BuildDatesCard build={build} />
          <NotesField ref={notesInputRef} kitId={build.kitId} initialNotes={notes} />
        </ScrollContent>
      )}
    </QueryContent>
  );
}
