import { v7 as createId } from 'uuid';

import { deleteDraftRow } from '@/database/repositories/kitDraftRepository';
import { updateKit } from '@/database/repositories/kitEditRepository';
import { insertKits } from '@/database/repositories/kitRepository';
import {
  convertDraftToPartList,
  type KitFields,
  validateDraft,
} from '@/domain/kitDraft/convertDraft';
import type { KitDraft } from '@/domain/kitDraft/kitDraft';
import { changeKitFiles } from '@/services/kitFiles';
import { storePageFiles } from '@/services/kitStorage';
import type { Services } from '@/services/Services';

import { deleteDraftFiles } from './draftStorage';

/**
 * Stores a draft from `openKitDraft` as a new kit in the backlog, or as an edit of its kit. One
 * transaction writes the kit and deletes the draft, so a failure leaves both as they were.
 */
export async function saveKitDraft(services: Services, draft: KitDraft): Promise<void> {
  const fields = validateDraft(draft);
  if (draft.isNew) await saveNewKit(services, draft, fields);
  else await updateKit(services.database, draft, fields);
}

async function saveNewKit(services: Services, draft: KitDraft, fields: KitFields): Promise<void> {
  const { kitId } = draft;
  await changeKitFiles(services, kitId, async storeFile => {
    // The files are copied, so that the draft keeps its photos if the transaction fails.
    const pageImages = await storePageFiles(draft.pages, path => storeFile(path, 'copy'));
    const kit = {
      ...fields,
      ...convertDraftToPartList(draft),
      id: kitId,
      catalogId: null,
      isCustom: true,
      pages: pageImages.map((image, index) => ({ ...image, id: createId(), pageNo: index + 1 })),
      steps: [],
    };
    await services.database.transaction().execute(async transaction => {
      await insertKits(transaction, [kit]);
      await deleteDraftRow(transaction, kitId);
    });
  });
  await deleteDraftFiles(services, kitId);
}
