import { range, sumBy } from 'es-toolkit';

import { FileLogger, LOG_PATH } from '@/services/FileLogger';

import { createFakePlatformServices } from '../fakes/platform/createFakePlatformServices';

test('logs an error together with its cause', async () => {
  const { fileStore } = createFakePlatformServices();
  const error = new Error('outer', { cause: new Error('inner') });

  await new FileLogger(fileStore).logProblem('Saving failed', error);

  expect(await fileStore.readText(LOG_PATH)).toContain(
    'Saving failed: Error: outer, caused by Error: inner',
  );
});

test('keeps the logs bounded in size', async () => {
  const { fileStore } = createFakePlatformServices();
  const logger = new FileLogger(fileStore);

  await Promise.all(range(300).map(() => logger.logProblem('x'.repeat(5_000))));

  const files = await fileStore.listFiles('logs');
  expect(sumBy(files, file => file.byteCount)).toBeLessThan(210_000);
});
