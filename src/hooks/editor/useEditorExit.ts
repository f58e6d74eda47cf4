import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { type EditLosses, getEditLosses } from '@/database/repositories/kitEditRepository';
import { formatCount } from '@/domain/formatText';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { discardKitDraft } from '@/services/kitDraft/draftStorage';
import { saveKitDraft } from '@/services/kitDraft/saveKitDraft';
import { getDraft, hasUnsavedChanges, useKitDraftStore } from '@/stores/useKitDraftStore';
import {
  hideUndoToast,
  requestConfirmation,
  showDialog,
  showToast,
} from '@/stores/useOverlayStore';

import { persistDraft, useDraftAutosave } from './useDraftAutosave';

interface Exit {
  choice: 'keep' | 'discard';
  action: NavigationAction;
}

async function confirmLosses(losses: EditLosses): Promise<boolean> {
  const lines = [
    [losses.tickedPartCount, 'ticked part'] as const,
    [losses.manualStepCount, 'manual step'] as const,
    [losses.partDefectCount, 'missing or broken mark'] as const,
  ].flatMap(([count, noun]) => (count > 0 ? formatCount(count, noun) : []));
  if (lines.length === 0) return true;
  return requestConfirmation({
    title: losses.tickedPartCount > 0 ? 'Remove ticked parts?' : 'Remove these too?',
    message: `Saving removes ${lines.join(' and ')}. Every other part keeps its progress.`,
    confirmLabel: 'Remove and save',
    dismissLabel: 'Keep editing',
    isDestructive: true,
  });
}

function askAboutChanges(): Promise<Exit['choice'] | null> {
  return showDialog({
    title: 'Leave without saving?',
    message: 'A draft stays on this phone, and comes back when you open the editor again.',
    choices: [
      { label: 'Keep draft', value: 'keep' },
      { label: 'Discard changes', value: 'discard', isDestructive: true },
    ],
    dismissLabel: 'Keep editing',
  });
}

/** Stores the draft while the editor is open, and handles the ways out: save, keep and discard. */
export function useEditorExit(): { save(): void; isSaving: boolean } {
  const navigation = useNavigation();
  const autosave = useDraftAutosave();
  const isSaved = useRef(false);
  const isSaveRunning = useRef(false);

  const saving = useLocalMutation({
    write: async services => {
      const draft = getDraft();
      const isConfirmed =
        draft.isNew || (await confirmLosses(await getEditLosses(services.database, draft)));
      if (isConfirmed) await autosave.finishWith(() => saveKitDraft(services, draft));
      return isConfirmed;
    },
    failureTitle: 'Couldn’t save the kit',
    onSuccess: isConfirmed => {
      if (!isConfirmed) return;
      isSaved.current = true;
      const { isNew } = getDraft();
      showToast({ message: isNew ? 'Added to your backlog' : 'Kit saved' });
      if (!isNew) return navigation.goBack();
      const collection = { screen: 'Collection', params: { segment: 'backlog' } } as const;
      navigation.navigate('Tabs', collection, { pop: true });
    },
  });

  const leaving = useLocalMutation({
    write: (services, { choice }: Exit) =>
      autosave.finishWith(() =>
        choice === 'keep' ? persistDraft(services) : discardKitDraft(services, getDraft().kitId),
      ),
    failureTitle: 'Couldn’t update your draft',
    getStaleKeys: () => [],
    onSuccess: (_result, { action }) => navigation.dispatch(action),
  });

  usePreventRemove(useKitDraftStore(hasUnsavedChanges), ({ data: { action } }) => {
    if (isSaved.current) return navigation.dispatch(action);
    if (isSaveRunning.current) return;
    void askAboutChanges().then(choice => {
      if (choice === null) return;
      // A storage failure must not trap a builder who wants nothing kept.
      const onError = choice === 'discard' ? () => navigation.dispatch(action) : undefined;
      leaving.mutate({ choice, action }, { onError });
    });
  });

  useEffect(() => hideUndoToast, []);

  return {
    isSaving: saving.isPending,
    save() {
      // A second tap can arrive before `isPending` has disabled the button.
      if (isSaveRunning.current) return;
      isSaveRunning.current = true;
      saving.mutate(undefined, { onSettled: () => (isSaveRunning.current = false) });
    },
  };
}
