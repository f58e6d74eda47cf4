import type { FakeFile } from '../fakes/platform/FakeFile';
import type { Harness } from './harnesses/Harness';
import { IMPLEMENTATIONS } from './harnesses/implementations';

describe.each(IMPLEMENTATIONS)('DocumentPicker: $name', ({ createHarness }) => {
  let harness: Harness;

  beforeEach(async () => {
    harness = await createHarness();
  });

  function pickDocument(...files: FakeFile[]) {
    harness.selectFiles(files);
    const options = { maxByteCount: 4, targetDirectory: 'temporary/picked' };
    return harness.services.documentPicker.pickDocument({ ...options, types: ['csv'] });
  }

  test.each(['name', ''])('copies the content "%s" into the target directory', async content => {
    const result = await pickDocument({ fileName: 'My kits #2.csv', content });
    const [copy] = await harness.services.fileStore.listFiles('temporary/picked');
    expect(result).toEqual({
      status: 'picked',
      document: { path: copy?.path, fileName: 'My kits #2.csv', byteCount: content.length },
    });
  });

  test('ignores directories in the name that the provider reports', async () => {
    const result = await pickDocument({ fileName: '../../kits.csv', content: 'name' });
    const expectedPath = expect.stringMatching(/^temporary\/picked\/[\w-]+\.csv$/);
    expect(result).toHaveProperty('document.path', expectedPath);
  });

  test('refuses a file above the limit without keeping it', async () => {
    const result = await pickDocument({ fileName: 'kits.csv', content: 'names' });
    expect(result).toEqual({ status: 'too_large', fileName: 'kits.csv' });
    expect(await harness.services.fileStore.listFiles('temporary')).toEqual([]);
  });

  test('reports a cancellation', async () => {
    expect(await pickDocument()).toEqual({ status: 'cancelled' });
  });
});
