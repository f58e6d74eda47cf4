import { z } from 'zod';

import type { CatalogKit } from '@/domain/catalog';
import { dropInvalidRecords } from '@/domain/dropInvalidRecords';
import { LIMITS } from '@/domain/limits';

import { CatalogError, type CatalogPage, type CatalogQuery } from './CatalogApi';
import {
  zCatalogKit,
  zKitSummary,
  zManualPage,
  zManualStep,
  zPart,
  zRunner,
  zSection,
  zSectionPart,
} from './generated/zod.gen';

const recordListSchema = z.array(z.unknown());

/** Leaves the records unchecked, so that a malformed one does not fail the whole kit. */
const kitEnvelopeSchema = zCatalogKit.extend({
  runners: recordListSchema.max(LIMITS.runnerCount),
  sections: recordListSchema.max(LIMITS.sectionCount),
  parts: recordListSchema.max(LIMITS.runnerCount * LIMITS.partNumber),
  sectionParts: recordListSchema.max(LIMITS.sectionPartCount),
  pages: recordListSchema.max(LIMITS.manualPageCount),
  steps: recordListSchema.max(LIMITS.manualStepCount),
});

export function parseCatalogPage(body: unknown, { limit, offset }: CatalogQuery): CatalogPage {
  const records = parseEnvelope(recordListSchema.max(limit), body);
  const skippedRecords: string[] = [];
  const summaries = parseRecords('kits', records, zKitSummary, skippedRecords);
  return { summaries, skippedRecords, nextOffset: records.length < limit ? null : offset + limit };
}

export function parseCatalogKit(body: unknown): CatalogKit {
  const kit = parseEnvelope(kitEnvelopeSchema, body);
  const malformed: string[] = [];
  const { records, dropped } = dropInvalidRecords({
    runners: parseRecords('runners', kit.runners, zRunner, malformed),
    sections: parseRecords('sections', kit.sections, zSection, malformed),
    parts: parseRecords('parts', kit.parts, zPart, malformed),
    sectionParts: parseRecords('sectionParts', kit.sectionParts, zSectionPart, malformed),
    pages: parseRecords('pages', kit.pages, zManualPage, malformed),
    steps: parseRecords('steps', kit.steps, zManualStep, malformed),
  });
  return {
    definition: { ...kit, ...records },
    skippedRecords: [...malformed, ...dropped.map(record => record.description)],
  };
}

function parseEnvelope<Envelope>(schema: z.ZodType<Envelope>, body: unknown): Envelope {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new CatalogError('malformed', { cause: describeIssues(result.error) });
}

/** Returns the records that fit `schema`, and describes the others in `skippedRecords`. */
function parseRecords<Parsed>(
  listName: string,
  records: readonly unknown[],
  schema: z.ZodType<Parsed>,
  skippedRecords: string[],
): Parsed[] {
  return records.flatMap((record, index) => {
    const result = schema.safeParse(record);
    if (result.success) return [result.data];
    skippedRecords.push(`${listName}[${index}] is malformed (${describeIssues(result.error)})`);
    return [];
  });
}

function describeIssues(error: z.ZodError): string {
  return error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`).join(', ');
}
