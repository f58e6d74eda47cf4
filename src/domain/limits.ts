const KILOBYTE = 1_000;
const MEGABYTE = 1_000_000;

export const LIMITS = {
  kitNameLength: 80,
  scaleLength: 16,
  noteLength: 2_000,
  sectionNameLength: 80,
  sectionCount: 200,
  runnerCodeLength: 4,
  printedCodeLength: 16,
  colourLength: 32,
  runnerCount: 60,
  partNumber: 99,
  sectionPartQuantity: 99,
  sectionPartCount: 20_000,
  searchTextLength: 100,
  partListByteCount: 200 * KILOBYTE,
  csvByteCount: 5 * MEGABYTE,
  manualPageCount: 300,
  manualStepCount: 2_000,
  imageByteCount: 25 * MEGABYTE,
  imagePixelCount: 50_000_000,
  kitArchiveUnpackedByteCount: 500 * MEGABYTE,
} as const;
