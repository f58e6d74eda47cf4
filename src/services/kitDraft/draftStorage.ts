import { deleteDraftRow, findDraftRow } from '@/database/repositories/kitDraftRepository';
import { getKitDefinition } from '@/database/repositories/kitRepository';
import {
  createDraftFromKit,
  createEmptyDraft,
  type DraftPage,
  type KitDraft,
  kitDraftSchema,
} from '@/domain/kitDraft/kitDraft';
import { storePageFiles } from '@/services/kitStorage';
import type { Services } from '@/services/Services';

/** Holds the photos of a new kit, in a directory named by the `kitId` of its `kitDraft` row. */
export const DRAFTS_DIRECTORY = 'drafts';

export interface OpenedDraft {
  draft: KitDraft;
  /** The stored kit, or an empty one. The draft has unsaved changes if it differs from this. */
  baseline: KitDraft;
  isRestored: boolean;
}

function getDraftDirectory(kitId: string): string {
  return `${DRAFTS_DIRECTORY}/${kitId}`;
}

/** Returns the stored draft if there is one, and otherwise a new draft of the kit. */
export async function openKitDraft(
  services: Services,
  { kitId, initialName }: { kitId?: string; initialName?: string } = {},
): Promise<OpenedDraft> {
  const { database } = services;
  const row = await findDraftRow(database, kitId);
  const baseline = kitId
    ? createDraftFromKit(kitId, await getKitDefinition(database, kitId))
    : createEmptyDraft(initialName, row?.kitId);
  const restored = row ? await restoreDraft(services, row) : null;
  return {
    draft: restored ?? baseline,
    baseline,
    isRestored: restored !== null,
  };
}

async function restoreDraft(
  { logger }: Services,
  { kitId, json }: { kitId: string; json: string },
): Promise<KitDraft | null> {
  const { data, error } = kitDraftSchema.safeParse(JSON.parse(json));
  if (error) await logger.logProblem(`The draft of kitId=${kitId} has an unknown format`, error);
  return data ?? null;
}

export async function discardKitDraft(services: Services, kitId: string): Promise<void> {
  await deleteDraftRow(services.database, kitId);
  await deleteDraftFiles(services, kitId);
}

/** Only logs a failure, because the draft's row is already gone. */
export function deleteDraftFiles({ fileStore, logger }: Services, kitId: string): Promise<void> {
  return fileStore
    .deletePath(getDraftDirectory(kitId))
    .catch(error => logger.logProblem(`Deleting the draft files of kitId=${kitId} failed`, error));
}

/** Moves the files of `pages` into the draft's directory, all or none. */
export async function storeDraftPages(
  { fileStore }: Services,
  kitId: string,
  pages: readonly DraftPage[],
): Promise<DraftPage[]> {
  const targetPaths: string[] = [];
  try {
    return await storePageFiles(pages, async sourcePath => {
      const targetPath = getDraftDirectory(kitId) + sourcePath.slice(sourcePath.lastIndexOf('/'));
      targetPaths.push(targetPath);
      await fileStore.moveFile(sourcePath, targetPath);
      return targetPath;
    });
  } catch (error) {
    for (const path of targetPaths) await fileStore.deletePath(path);
    throw error;
  }
}

export async function deleteDraftPage({ fileStore }: Services, page: DraftPage): Promise<void> {
  await fileStore.deletePath(page.imageUri);
  await fileStore.deletePath(page.thumbnailUri);
}
