import { IMPLEMENTATIONS } from './harnesses/implementations';

describe.each(IMPLEMENTATIONS)('PreferenceStore: $name', ({ createHarness }) => {
  test('keeps a value across a restart', async () => {
    const { services, restartApp } = await createHarness();
    await services.preferenceStore.setItem('theme', 'dark');
    expect(await (await restartApp()).preferenceStore.getItem('theme')).toBe('dark');
  });

  test('returns null for a removed key', async () => {
    const { preferenceStore } = (await createHarness()).services;
    await preferenceStore.setItem('theme', 'dark');
    await preferenceStore.removeItem('theme');
    expect(await preferenceStore.getItem('theme')).toBeNull();
  });
});
