import { isEqual } from 'es-toolkit';
import { create } from 'zustand';

import {
  assertDraftWithinLimits,
  createEmptyDraft,
  type KitDraft,
} from '@/domain/kitDraft/kitDraft';
import { UserFacingError } from '@/domain/UserFacingError';

import { hideUndoToast, showToast, showUndoToast } from './useOverlayStore';

interface KitDraftState {
  draft: KitDraft;
  /** What the editor would show without the builder's changes. */
  baseline: KitDraft;
}

type DraftEdit = (draft: KitDraft) => KitDraft;

const UNOPENED_DRAFT = createEmptyDraft('', 'unopened');

/** The draft of the open kit editor, which its three screens share. */
export const useKitDraftStore = create<KitDraftState>(() => ({
  draft: UNOPENED_DRAFT,
  baseline: UNOPENED_DRAFT,
}));

export function useDraft<Selected>(select: (draft: KitDraft) => Selected): Selected {
  return useKitDraftStore(state => select(state.draft));
}

export function getDraft(): KitDraft {
  return useKitDraftStore.getState().draft;
}

export function hasUnsavedChanges({ draft, baseline }: KitDraftState): boolean {
  return !isEqual(draft, baseline);
}

/** Applies `edit` and returns true, or shows the limit that it exceeds and returns false. */
export function editDraft(edit: DraftEdit): boolean {
  try {
    const draft = edit(getDraft());
    assertDraftWithinLimits(draft);
    hideUndoToast();
    useKitDraftStore.setState({ draft });
    return true;
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    showToast({ tone: 'error', message: error.message });
    return false;
  }
}

export function setDraftFields(fields: Partial<KitDraft>): void {
  editDraft(draft => ({ ...draft, ...fields }));
}

/** The undo restores the whole draft, which is safe because the next edit withdraws it. */
export function editDraftWithUndo(message: string, edit: DraftEdit): void {
  const previousDraft = getDraft();
  if (editDraft(edit)) showUndoToast(message, () => editDraft(() => previousDraft));
}
