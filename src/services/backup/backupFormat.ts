import { z } from 'zod';

import type { BackupRecords } from '@/database/repositories/backupRepository';
import { BUILD_STATES } from '@/domain/build';
import { GRADES } from '@/domain/kit';
import { LIMITS } from '@/domain/limits';

export const BACKUP_FORMAT = 'sprueline-backup';
export const BACKUP_FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';

export const MAX_BACKUP_BYTE_COUNT = 50_000_000_000;
/** A JSON file is read into memory whole. The records of the largest possible kit are smaller. */
export const MAX_JSON_BYTE_COUNT = 50_000_000;

export function getChunkPath(chunkIndex: number): string {
  return `records/${chunkIndex}.json`;
}

/** A kit's id names its directory, so an id holds no dot or slash. */
const id = z.string().regex(/^[\w-]+$/);
const timestamp = z.iso.datetime();
const flag = z.literal([0, 1]);
const count = z.int().min(0);
const ordinal = z.int().min(1);
const fraction = z.number().min(0).max(1);
const photoPath = z.string().regex(/^kits\/[\w-]+\/[\w-]+(\.\w+)?$/);

/** SQLite counts code points, where `String.length` counts UTF-16 units. */
function defineText(maxLength: number): z.ZodString {
  return z
    .string()
    .min(1)
    .refine(text => [...text].length <= maxLength);
}

function defineTable<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodDefault<z.ZodArray<z.ZodObject<Shape, z.core.$strict>>> {
  return z.array(z.strictObject(shape)).default([]);
}

/** The fields that every version's manifest has. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: ordinal,
});

export const manifestSchema = manifestHeaderSchema.extend({
  appVersion: z.string(),
  createdAt: timestamp,
  chunkCount: ordinal,
  rowCount: count,
  /** Photos that rows refer to, but that the phone no longer had. */
  missingPhotoPaths: z.array(photoPath),
  kits: z.array(
    z.object({
      kitId: id,
      name: z.string(),
      state: z.enum(BUILD_STATES),
      lastChangedAt: timestamp.nullable(),
      checkedFlagCount: count,
    }),
  ),
});

export type BackupManifest = z.infer<typeof manifestSchema>;

export const chunkSchema = z.strictObject({
  kit: defineTable({
    id,
    catalogId: z.string().nullable(),
    name: defineText(LIMITS.kitNameLength),
    grade: z.enum(GRADES),
    scale: z.string().nullable(),
    isCustom: flag,
    createdAt: timestamp,
    notes: z.string(),
    coverUri: photoPath.nullable(),
    sectionCount: count.max(LIMITS.sectionCount),
    totalQuantity: count,
  }),
  runner: defineTable({
    id,
    kitId: id,
    code: defineText(LIMITS.runnerCodeLength),
    printedCode: defineText(LIMITS.printedCodeLength).nullable(),
    colour: z.string().nullable(),
  }),
  section: defineTable({
    id,
    kitId: id,
    name: defineText(LIMITS.sectionNameLength),
    order: z.int(),
  }),
  part: defineTable({
    id,
    kitId: id,
    runnerId: id,
    number: ordinal.max(LIMITS.partNumber),
    quantity: ordinal,
  }),
  sectionPart: defineTable({
    sectionId: id,
    partId: id,
    quantity: ordinal.max(LIMITS.sectionPartQuantity),
  }),
  manualPage: defineTable({
    id,
    kitId: id,
    pageNo: ordinal,
    imageUri: photoPath,
    thumbnailUri: photoPath,
    width: ordinal,
    height: ordinal,
  }),
  manualStep: defineTable({
    id,
    kitId: id,
    stepNo: ordinal,
    sectionId: id,
    pageId: id,
    cropX: fraction,
    cropY: fraction,
    cropW: fraction.positive(),
    cropH: fraction.positive(),
  }),
  manualStepPart: defineTable({ stepId: id, sectionId: id, partId: id }),
  build: defineTable({
    id,
    kitId: id,
    state: z.enum(BUILD_STATES),
    currentSectionId: id.nullable(),
    currentStepNo: z.int().nullable(),
    currentPageId: id.nullable(),
    manualMode: z.enum(['pages', 'steps']).nullable(),
    startedAt: timestamp.nullable(),
    completedAt: timestamp.nullable(),
    lastActiveAt: timestamp.nullable(),
  }),
  sectionProgress: defineTable({
    buildId: id,
    sectionId: id,
    state: z.enum(['not_started', 'gathering', 'done']),
    updatedAt: timestamp,
  }),
  partProgress: defineTable({ buildId: id, sectionId: id, partId: id, cut: flag, cleaned: flag }),
  partDefect: defineTable({
    buildId: id,
    partId: id,
    kind: z.enum(['missing', 'broken']),
    note: z.string(),
  }),
  batchSection: defineTable({ buildId: id, sectionId: id }),
  csvImport: defineTable({ contentHash: z.string(), importedAt: timestamp }),
}) satisfies z.ZodType<BackupRecords>;
