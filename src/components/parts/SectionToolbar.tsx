import CheckCheck from 'lucide-react-native/icons/check-check';
import Lock from 'lucide-react-native/icons/lock';
import Scissors from 'lucide-react-native/icons/scissors';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionStateChip } from '@/components/build/SectionStateChip';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { type BuildState, getReadOnlyReason } from '@/domain/build';
import type { IndexedSection } from '@/domain/partIndex';
import { getPartProgress, getSectionProgress, isPartDone } from '@/domain/progress';
import { useProgress } from '@/hooks/useBuild';
import type { ProgressActions } from '@/hooks/useProgressActions';
import { GUTTER, SPACING } from '@/theme/metrics';

import { CutCounter } from './CutCounter';

interface SectionToolbarProps {
  buildId: string;
  buildState: BuildState;
  section: IndexedSection;
  actions: ProgressActions;
}

export function SectionToolbar({
  buildId,
  buildState,
  section: { id: sectionId, entries },
  actions,
}: SectionToolbarProps): ReactElement {
  const { state, areAllCut, areAllDone } = useProgress(buildId, progress => ({
    state: getSectionProgress(progress, sectionId).state,
    areAllCut: entries.every(entry => getPartProgress(progress, entry).cut),
    areAllDone: entries.length > 0 && entries.every(entry => isPartDone(progress, entry)),
  }));
  const readOnlyReason = getReadOnlyReason(buildState);
  const canTakeBack = state === 'done' && !areAllDone;

  return (
    <View style={styles.toolbar}>
      <CutCounter buildId={buildId} entries={entries}>
        <SectionStateChip state={state} />
      </CutCounter>
      {readOnlyReason === null ? (
        <Row>
          <Button
            label="Mark all cut"
            icon={Scissors}
            disabled={areAllCut}
            style={styles.button}
            onPress={() => actions.markAllCut(entries)}
          />
          <Button
            label={canTakeBack ? 'Mark not done' : 'Mark section done'}
            icon={canTakeBack ? Undo2 : CheckCheck}
            disabled={areAllDone}
            style={styles.button}
            onPress={() => actions.markSectionDone(sectionId, !canTakeBack)}
          />
        </Row>
      ) : (
        <Banner icon={Lock} tone="info" message={readOnlyReason} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.md - 2, paddingHorizontal: GUTTER, paddingBottom: 2 },
  button: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
});
