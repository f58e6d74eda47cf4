/** Run by `importLimits.test.ts` in a process of its own. It prints the outcome of each file. */
import { range } from 'es-toolkit';
import { zipSync } from 'fflate';

import { LIMITS } from '@/domain/limits';

import type { FakeFile } from '../../fakes/platform/FakeFile';
import { createTestImageBytes } from '../../fakes/platform/testImages';
import { createTestServices } from '../../support/createTestServices';
import {
  countStoredItems,
  createCsvFile,
  createKitEntries,
  createZipFile,
  importFile,
} from './importFiles';

const CSV_HEADER = 'Name,Notes\n';
const CSV_ROW = `${'Robot,'.padEnd(199, 'n')}\n`;
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const UNPACKED_SIZE_OFFSET = 24;

function createCsv(byteCount: number) {
  return createCsvFile(CSV_HEADER.padEnd(byteCount, CSV_ROW));
}

function createKitWithPages(pageCount: number) {
  const pages = range(1, pageCount + 1).map(pageNo => ({
    id: `g${pageNo}`,
    pageNo,
    imageUri: `${pageNo}.jpg`,
  }));
  return createZipFile(createKitEntries({ pages }));
}

function createKitWithImage(image: Uint8Array) {
  return createZipFile({ ...createKitEntries(), 'pages/001.png': image });
}

/** Only the declared size is large, which is all that is read before the refusal. */
function createOversizedKit(): FakeFile {
  const content = Buffer.from(zipSync(createKitEntries(), { level: 0 }));
  const sizeOffset = content.indexOf(CENTRAL_HEADER_SIGNATURE) + UNPACKED_SIZE_OFFSET;
  content.writeUInt32LE(LIMITS.kitArchiveUnpackedByteCount + 1, sizeOffset);
  return { fileName: 'kit.zip', content };
}

const FILE_FACTORIES = {
  largestCsv: () => createCsv(LIMITS.csvByteCount),
  oversizedCsv: () => createCsv(LIMITS.csvByteCount + 1),
  tooManyLines: () => createCsvFile('a\n'.repeat(LIMITS.csvByteCount / 2)),
  longestManual: () => createKitWithPages(LIMITS.manualPageCount),
  tooManyPages: () => createKitWithPages(LIMITS.manualPageCount + 1),
  oversizedKit: createOversizedKit,
  oversizedImage: () => createKitWithImage(new Uint8Array(LIMITS.imageByteCount + 1)),
  tooManyPixels: () => createKitWithImage(createTestImageBytes({ width: 10_000, height: 5_001 })),
  outsideEntry: () => createZipFile({ ...createKitEntries(), '../outside.txt': new Uint8Array(1) }),
};

export type LimitFileName = keyof typeof FILE_FACTORIES;

async function printOutcomes() {
  const outcomes: Record<string, unknown> = {};
  for (const [name, createFile] of Object.entries(FILE_FACTORIES)) {
    const services = await createTestServices();
    const [result] = await Promise.allSettled([importFile(services, createFile())]);
    const refusal = result.status === 'rejected' ? String(result.reason) : null;
    outcomes[name] = { refusal, ...(await countStoredItems(services)) };
  }
  process.stdout.write(JSON.stringify(outcomes));
}

void printOutcomes();
