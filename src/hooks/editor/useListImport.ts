import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { formatCount } from '@/domain/formatText';
import { getTotalQuantity } from '@/domain/kitDraft/kitDraft';
import { type ListImportPlan, planListImport } from '@/domain/kitDraft/planListImport';
import type { AmbiguityAnswers } from '@/domain/partList/types';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { pickPartListFile } from '@/services/kitDraft/pickPartListFile';
import { editDraftWithUndo, getDraft, setDraftFields, useDraft } from '@/stores/useKitDraftStore';
import { requestConfirmation, showDialog } from '@/stores/useOverlayStore';

const MAX_INSTANT_PREVIEW_LENGTH = 1_000;
const PREVIEW_DELAY_MS = 300;

interface ListImport {
  text: string;
  plan: ListImportPlan;
  setText(text: string): void;
  answerAmbiguity(label: string, runnerCode: string): void;
  pickFile(): void;
  addParts(): Promise<void>;
}

function getObstacle({ refusal, ambiguities, additions }: ListImportPlan): string | null {
  if (refusal !== null) return refusal;
  if (ambiguities[0]) return `Choose which part ${ambiguities[0].label} means first.`;
  return additions.length === 0 ? 'The list has no part that can be read yet.' : null;
}

function confirmProblems({ problems }: ListImportPlan): Promise<boolean> {
  return requestConfirmation({
    title: `The list has ${formatCount(problems.length, 'problem')}`,
    message: 'Only the parts shown in the preview will be added.',
    confirmLabel: 'Add those parts',
    dismissLabel: 'Keep editing',
  });
}

/** Asks before a list that was not added is left behind. */
function useDiscardPrompt(hasText: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasText, ({ data: { action } }) => {
    if (getDraft().pendingList === null) return navigation.dispatch(action);
    void requestConfirmation({
      title: 'Discard this list?',
      message: 'Its parts have not been added to the kit.',
      confirmLabel: 'Discard list',
      dismissLabel: 'Keep editing',
      isDestructive: true,
    }).then(isConfirmed => {
      if (!isConfirmed) return;
      setDraftFields({ pendingList: null });
      navigation.dispatch(action);
    });
  });
}

/** The state and actions of "Type or paste a list". The text is a part of the stored draft. */
export function useListImport(sectionId: string | undefined): ListImport {
  const navigation = useNavigation();
  const [answers, setAnswers] = useState<AmbiguityAnswers>({});
  const text = useDraft(draft => draft.pendingList?.text ?? '');
  const [debouncedText] = useDebounce(text, PREVIEW_DELAY_MS);
  const previewText = text.length <= MAX_INSTANT_PREVIEW_LENGTH ? text : debouncedText;
  const plan = useMemo(
    () => planListImport(getDraft(), previewText, { sectionId, answers }),
    [previewText, sectionId, answers],
  );
  useDiscardPrompt(text !== '');

  function setText(newText: string): void {
    setDraftFields({ pendingList: newText === '' ? null : { text: newText, sectionId } });
  }

  const { mutate: pickFile } = useLocalMutation({
    write: async services => {
      const fileText = await pickPartListFile(services);
      if (fileText === null) return;
      const mayReplace =
        text.trim() === '' ||
        (await requestConfirmation({ title: 'Replace the typed list?', confirmLabel: 'Replace' }));
      if (mayReplace) setText(fileText);
    },
    failureTitle: 'Couldn’t read the file',
    getStaleKeys: () => [],
  });

  async function addParts(): Promise<void> {
    if (getDraft().pendingList === null) return;
    // The preview of a long text can be a moment behind.
    const finalPlan = planListImport(getDraft(), text, { sectionId, answers });
    const message = getObstacle(finalPlan);
    if (message !== null) return void showDialog({ title: 'Couldn’t add the parts', message });
    if (finalPlan.problems.length > 0 && !(await confirmProblems(finalPlan))) return;
    setDraftFields({ pendingList: null });
    editDraftWithUndo(
      `Added ${formatCount(getTotalQuantity(finalPlan.additions), 'piece')}`,
      () => ({ ...finalPlan.result, pendingList: null }),
    );
    navigation.goBack();
  }

  return {
    text,
    plan,
    setText,
    answerAmbiguity: (label, runnerCode) => setAnswers({ ...answers, [label]: runnerCode }),
    pickFile: () => pickFile(),
    addParts,
  };
}
