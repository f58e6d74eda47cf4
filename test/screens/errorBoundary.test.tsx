import { render, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import { LOG_PATH } from '@/services/FileLogger';

import { seedActiveBuild } from '../support/openBuild';
import { expectVisible, press } from '../support/renderApp';

/** Hub fails to render, because it cannot resolve the path of a cover photo. */
async function renderFailingApp() {
  const { services } = await seedActiveBuild({ sections: { Head: 'A-1' } });
  await services.database.updateTable('kit').set({ coverUri: 'cover.jpg' }).execute();
  const getFileUri = jest.spyOn(services.fileStore, 'getFileUri').mockImplementation(() => {
    throw new Error('cover is unavailable');
  });
  // React reports each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(<App services={services} />);
  await expectVisible('Something went wrong');
  return { services, getFileUri };
}

test('a rendering error is logged on the device', async () => {
  const { services } = await renderFailingApp();

  await waitFor(async () =>
    expect(await services.fileStore.readText(LOG_PATH)).toContain('cover is unavailable'),
  );
});

test('the builder can return to Hub after a rendering error', async () => {
  const { getFileUri } = await renderFailingApp();
  getFileUri.mockRestore();

  await press('Back to Hub');

  await expectVisible('Continue');
});
