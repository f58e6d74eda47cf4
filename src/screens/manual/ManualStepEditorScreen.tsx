import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { NoPagesState } from '@/components/manual/NoPagesState';
import { StepForm } from '@/components/manual/StepForm';
import { formatCount } from '@/domain/formatText';
import { createStepDraft, hasUnsavedChanges, type StepDraft } from '@/domain/manual/stepDraft';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { type ManualData, useManualData } from '@/hooks/useManualData';
import { useSaveStep } from '@/hooks/useStepActions';
import { showToast } from '@/stores/useOverlayStore';

/** Edits the step with `stepId`. Without one it adds steps in a row, starting on `pageId`. */
export function ManualStepEditorScreen({
  route,
}: StaticScreenProps<{ kitId: string; stepId?: string; pageId?: string }>): ReactElement {
  const { kitId, stepId } = route.params;
  const manualQuery = useManualData(kitId);
  const header = <StackHeader title="Make steps" />;
  return (
    <Screen>
      <QueryContent query={manualQuery} fallbackHeader={header}>
        {data => {
          const draft = createStepDraft(data.manual, data.partIndex, route.params);
          if (draft) return <StepEditor data={data} stepId={stepId} initialDraft={draft} />;
          return (
            <>
              {header}
              {data.manual.pages.length === 0 ? (
                <NoPagesState kitId={kitId} />
              ) : (
                <NoSectionsState kitId={kitId} />
              )}
            </>
          );
        }}
      </QueryContent>
    </Screen>
  );
}

interface StepEditorProps {
  data: ManualData;
  stepId: string | undefined;
  initialDraft: StepDraft;
}

function StepEditor({ data, stepId, initialDraft }: StepEditorProps): ReactElement {
  const navigation = useNavigation();
  const [draft, setDraft] = useState(initialDraft);
  const saving = useSaveStep(data.kitId, stepId);
  const { steps } = data.manual;
  const isNew = stepId === undefined;
  const stepNo = steps.find(step => step.id === stepId)?.stepNo ?? steps.length + 1;

  const isFinished = !isNew && saving.isSuccess;
  useDiscardConfirmation(!isFinished && hasUnsavedChanges(draft, initialDraft), {
    title: 'Leave without saving this step?',
    confirmLabel: 'Discard',
  });
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function startNextStep(): void {
    setDraft(current => ({ ...current, crop: null, partIds: [] }));
    showToast({ message: `Step ${stepNo} saved` });
  }

  function saveStep(): void {
    const { page, crop, section, partIds } = draft;
    if (crop === null) {
      showToast({ tone: 'error', message: 'Drag a rectangle on the page, or choose an area.' });
      return;
    }
    const fields = { pageId: page.id, sectionId: section.id, crop, partIds };
    saving.mutate(fields, { onSuccess: isNew ? startNextStep : undefined });
  }

  const partCount = draft.partIds.length;
  return (
    <>
      <StackHeader
        title={isNew ? `New step ${stepNo}` : `Edit step ${stepNo}`}
        subtitle={
          partCount === 0 ? 'Mark its area and tap its parts' : formatCount(partCount, 'part')
        }
      />
      <StepForm
        data={data}
        stepId={stepId}
        draft={draft}
        onChange={changes => setDraft(current => ({ ...current, ...changes }))}
      />
      <ScreenFooter isRow>
        <Button
          label={isNew ? 'Done' : 'Cancel'}
          variant="pill"
          style={styles.button}
          onPress={() => navigation.goBack()}
        />
        <PrimaryButton
          label="Save step"
          icon={Check}
          disabled={saving.isPending}
          style={styles.button}
          onPress={saveStep}
        />
      </ScreenFooter>
    </>
  );
}

function NoSectionsState({ kitId }: { kitId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      title="No part list yet"
      message="Each step belongs to a section. Add the kit’s sections first."
    >
      <PrimaryButton
        label="Add part list"
        icon={ListPlus}
        onPress={() => navigation.navigate('KitEditor', { kitId }, { pop: true })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
