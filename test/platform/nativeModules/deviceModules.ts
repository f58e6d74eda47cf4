export const storedValues = new Map<string, string>();

export const asyncStorageModule = {
  getValues: async (_databaseName: string, keys: string[]) =>
    keys.filter(key => storedValues.has(key)).map(key => ({ key, value: storedValues.get(key) })),
  setValues: async (_databaseName: string, entries: { key: string; value: string }[]) =>
    entries.forEach(({ key, value }) => storedValues.set(key, value)),
  removeValues: async (_databaseName: string, keys: string[]) =>
    keys.forEach(key => storedValues.delete(key)),
};

export const hapticFeedbackModule = { trigger: jest.fn() };
export const keepAwakeModule = { activate: jest.fn(), deactivate: jest.fn() };
export const bootSplashModule = { getConstants: () => ({}), hide: jest.fn(async () => {}) };
