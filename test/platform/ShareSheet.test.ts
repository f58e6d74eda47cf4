import { IMPLEMENTATIONS } from './harnesses/implementations';

describe.each(IMPLEMENTATIONS)('ShareSheet: $name', ({ createHarness }) => {
  test('shares a file under its own name', async () => {
    const { services, listSharedItems } = await createHarness();
    await services.fileStore.writeText('temporary/Kit #1.csv', 'name');
    expect(await services.shareSheet.shareFile('temporary/Kit #1.csv', 'text/csv')).toBe('shared');
    expect(await listSharedItems()).toEqual([{ fileName: 'Kit #1.csv', text: 'name' }]);
  });

  test('shares text', async () => {
    const { services, listSharedItems } = await createHarness();
    expect(await services.shareSheet.shareText('A-3 missing')).toBe('shared');
    expect(await listSharedItems()).toMatchObject([{ text: 'A-3 missing' }]);
  });

  test('refuses a file outside the temporary directory', async () => {
    const { fileStore, shareSheet } = (await createHarness()).services;
    await fileStore.writeText('kits/a.csv', 'name');
    await expect(shareSheet.shareFile('kits/a.csv', 'text/csv')).rejects.toThrow('must be inside');
  });

  test('rejects a missing file', async () => {
    const { shareSheet } = (await createHarness()).services;
    await expect(shareSheet.shareFile('temporary/a.csv', 'text/csv')).rejects.toBeDefined();
  });
});
