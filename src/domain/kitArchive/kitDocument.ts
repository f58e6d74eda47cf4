import { pick, sortBy, zipWith } from 'es-toolkit';
import { z } from 'zod';

import { dropInvalidRecords } from '@/domain/dropInvalidRecords';
import type { KitDefinition, ManualPage, Runner } from '@/domain/kit';
import { shortenKitName } from '@/domain/kitFields';
import { LIMITS } from '@/domain/limits';
import { assignRunnerCodes } from '@/domain/runnerCodes';
import { UserFacingError } from '@/domain/UserFacingError';

import {
  KIT_FORMAT_VERSION,
  kitDocumentSchema,
  versionedDocumentSchema,
} from './kitDocumentSchema';

export const KIT_DOCUMENT_FILE_NAME = 'kit.json';

/** `imageUri` is relative to the root of the archive. */
export type KitDocumentPage = Pick<ManualPage, 'id' | 'pageNo' | 'imageUri'>;

export interface KitDocument extends Omit<KitDefinition, 'pages'> {
  pages: KitDocumentPage[];
}

const BYTE_ORDER_MARK = /^\uFEFF/;
const JSON_INDENT = 2;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
  } catch (cause) {
    throw new UserFacingError('This kit file is damaged: its kit.json is not valid JSON.', {
      cause,
    });
  }
}

function checkVersion(json: unknown): void {
  const { data } = versionedDocumentSchema.safeParse(json);
  if (!data) {
    throw new UserFacingError('This is not a Sprueline kit file: it has no valid formatVersion.');
  }
  if (data.formatVersion > KIT_FORMAT_VERSION) {
    throw new UserFacingError(
      'This kit file was made by a newer version of Sprueline. Update the app to open it.',
    );
  }
}

function createRefusal(reason: string): UserFacingError {
  return new UserFacingError(`This kit file can’t be imported. ${reason}.`);
}

function parseFields(json: unknown): KitDocument {
  const result = kitDocumentSchema.safeParse(json);
  if (result.success) return result.data;
  const [reason = ''] = result.error.issues.map(
    ({ path, message }) => `Check ${z.core.toDotPath(path)}: ${message}`,
  );
  throw createRefusal(reason);
}

function shortenCodes(runners: Runner[]): Runner[] {
  const codes = assignRunnerCodes(runners.map(runner => runner.code));
  return zipWith(runners, codes, (runner, { code, printedCode }) => ({
    ...runner,
    code,
    printedCode: runner.printedCode ?? printedCode,
  }));
}

/** Reads kit.json, or throws a `UserFacingError`. Ids stay as the file has them. */
export function parseKitDocument(text: string): { kit: KitDocument; notices: string[] } {
  const json = parseJson(text);
  checkVersion(json);
  const source = parseFields(json);
  const { records, dropped } = dropInvalidRecords(source);
  const invalidRecord = dropped.find(({ cause }) => cause === 'invalid');
  if (invalidRecord) throw createRefusal(invalidRecord.description);

  const notices = dropped.map(({ description }) => `${description} and was left out.`);
  const { name, isShortened } = shortenKitName(source.name);
  if (isShortened) notices.push(`The name was shortened to ${LIMITS.kitNameLength} characters.`);
  const kit = {
    ...source,
    name,
    runners: shortenCodes(records.runners),
    sections: sortBy(records.sections, ['order']),
    pages: sortBy(records.pages, ['pageNo']),
    steps: sortBy(records.steps, ['stepNo']),
  };
  return { kit, notices };
}

/** Writes only the format's fields, so that nothing else in `kit` leaves the device. */
export function formatKitDocument(kit: KitDocument): string {
  const json = {
    formatVersion: KIT_FORMAT_VERSION,
    ...pick(kit, ['catalogId', 'name', 'grade', 'scale']),
    runners: kit.runners.map(runner => pick(runner, ['id', 'code', 'printedCode', 'colour'])),
    sections: kit.sections.map(section => pick(section, ['id', 'name', 'order'])),
    parts: kit.parts.map(part => pick(part, ['id', 'runnerId', 'number', 'quantity'])),
    sectionParts: kit.sectionParts.map(link => pick(link, ['sectionId', 'partId', 'quantity'])),
    pages: kit.pages.map(page => pick(page, ['id', 'pageNo', 'imageUri'])),
    steps: kit.steps.map(step =>
      pick(step, ['id', 'stepNo', 'sectionId', 'pageId', 'crop', 'partIds']),
    ),
  };
  return JSON.stringify(json, null, JSON_INDENT);
}
