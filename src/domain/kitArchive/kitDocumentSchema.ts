import { z } from 'zod';

import { parseGrade, parseScale } from '@/domain/kitFields';
import { LIMITS } from '@/domain/limits';
import { getRunnerKey } from '@/domain/runnerCodes';

export const KIT_FORMAT_VERSION = 1;

const ID_LENGTH = 64;
const CATALOG_ID = /^[a-z0-9-]{1,100}$/;
const UNSAFE_PATH = /^\/|^[a-z][a-z\d+.-]*:|\\|\0|(^|\/)\.\.(\/|$)/i;
const IMAGE_EXTENSION = /\.(jpe?g|png|webp)$/i;

function createOptionalTextSchema(schema: z.ZodString): z.ZodType<string | null> {
  return z
    .string()
    .trim()
    .nullish()
    .transform(text => text || null)
    .pipe(schema.nullable());
}

function createListSchema<T>(record: z.ZodType<T>, maxCount: number, noun: string): z.ZodType<T[]> {
  // The length is checked first, so that an oversized list is refused without reading its records.
  return z
    .array(z.unknown())
    .max(maxCount, `a kit can have up to ${maxCount} ${noun}`)
    .pipe(z.array(record))
    .default(() => []);
}

const id = z.string().min(1).max(ID_LENGTH);
const ordinal = z.int().min(1);

const runner = z.object({
  id,
  code: z
    .string()
    .trim()
    .max(LIMITS.printedCodeLength)
    .refine(code => getRunnerKey(code) !== '', 'a code is required'),
  printedCode: createOptionalTextSchema(z.string().max(LIMITS.printedCodeLength)),
  colour: createOptionalTextSchema(z.string().max(LIMITS.colourLength)),
});

const section = z.object({
  id,
  name: z.string().trim().min(1).max(LIMITS.sectionNameLength),
  order: z.int().nonnegative(),
});

const part = z.object({
  id,
  runnerId: id,
  number: z.int().min(1).max(LIMITS.partNumber),
  quantity: z.int().min(1).default(1),
});

const sectionPart = z.object({
  sectionId: id,
  partId: id,
  quantity: z.int().min(1).max(LIMITS.sectionPartQuantity),
});

const page = z.object({
  id,
  pageNo: ordinal,
  imageUri: z
    .string()
    .refine(path => !UNSAFE_PATH.test(path), 'the path leads outside the kit file')
    .regex(IMAGE_EXTENSION, 'the image must be a JPEG, PNG or WebP file'),
});

const step = z.object({
  id,
  stepNo: ordinal,
  sectionId: id,
  pageId: id,
  crop: z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() }),
  partIds: createListSchema(id, LIMITS.sectionPartCount, 'parts'),
});

export const versionedDocumentSchema = z.object({ formatVersion: z.int().min(1) });

export const kitDocumentSchema = z.object({
  catalogId: createOptionalTextSchema(
    z.string().regex(CATALOG_ID, 'use 1 to 100 lower-case letters, digits and hyphens'),
  ),
  name: z.string().trim().min(1),
  grade: z
    .string()
    .nullish()
    .transform(text => parseGrade(text ?? '')),
  scale: z
    .string()
    .nullish()
    .transform(text => parseScale(text ?? ''))
    .pipe(z.string().max(LIMITS.scaleLength).nullable()),
  runners: createListSchema(runner, LIMITS.runnerCount, 'runners'),
  sections: createListSchema(section, LIMITS.sectionCount, 'sections'),
  parts: createListSchema(part, LIMITS.runnerCount * LIMITS.partNumber, 'parts'),
  sectionParts: createListSchema(sectionPart, LIMITS.sectionPartCount, 'parts'),
  pages: createListSchema(page, LIMITS.manualPageCount, 'pages'),
  steps: createListSchema(step, LIMITS.manualStepCount, 'steps'),
});
