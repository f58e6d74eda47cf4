import { createKitFileName } from '@/domain/kitArchive/createKitFileName';

test.each([
  ['Halcyon Mk-II', 'Halcyon-Mk-II-kit.zip'],
  ['1/144 ロボ #2: "Red"', '1-144-ロボ-2-Red-kit.zip'],
  ['../../Robot', 'Robot-kit.zip'],
  ['???', 'kit.zip'],
])('names the file of %j %j', (kitName, expected) => {
  expect(createKitFileName(kitName)).toBe(expected);
});

test('stays within the 255 bytes of a file name', () => {
  expect(Buffer.byteLength(createKitFileName('🤖'.repeat(80)))).toBeLessThanOrEqual(255);
});
