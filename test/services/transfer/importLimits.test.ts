import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { NOTHING_STORED } from './importFiles';
import type { LimitFileName } from './importLimitFiles';

const HEAP_LIMIT_MB = 128;

let outcomes: Record<LimitFileName, unknown>;

beforeAll(() => {
  const scriptPath = join(__dirname, 'importLimitFiles.ts');
  const args = [`--max-old-space-size=${HEAP_LIMIT_MB}`, '--import', 'tsx', scriptPath];
  outcomes = JSON.parse(
    execFileSync(process.execPath, args, { encoding: 'utf8' }),
  ) as typeof outcomes;
});

describe(`with a heap of ${HEAP_LIMIT_MB} MB`, () => {
  test('imports a CSV file of 5 MB', () => {
    expect(outcomes.largestCsv).toEqual({ refusal: null, kitCount: 25_000, fileCount: 0 });
  });

  test('imports a manual of 300 pages', () => {
    expect(outcomes.longestManual).toEqual({ refusal: null, kitCount: 1, fileCount: 600 });
  });

  test.each<[LimitFileName, string]>([
    ['oversizedCsv', 'up to 5 MB'],
    ['tooManyLines', 'up to 300,000 filled lines'],
    ['tooManyPages', 'up to 300 pages'],
    ['oversizedKit', 'limit of 500 MB'],
    ['oversizedImage', 'larger than 25 MB'],
    ['tooManyPixels', 'larger than 50 megapixels'],
    ['outsideEntry', 'couldn’t be unpacked'],
  ])('refuses %s with %j and leaves nothing', (name, message) => {
    expect(outcomes[name]).toEqual({
      refusal: expect.stringContaining(message),
      ...NOTHING_STORED,
    });
  });
});
