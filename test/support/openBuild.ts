import { fireEvent, screen } from '@testing-library/react-native';

import { type BuildOutline, seedBuild } from '../../dev/sampleData/seedBuild';
import { createTestServices, type TestServices } from './createTestServices';
import { press, renderApp } from './renderApp';

/** Stores a build in progress. Call `openBuildDetail` once the rest of the state is arranged. */
export async function seedActiveBuild(outline: BuildOutline) {
  const services = await createTestServices();
  return {
    services,
    ...(await seedBuild(services.database, { state: 'in_progress', ...outline })),
  };
}

/** Renders the app and opens the only build on Hub. */
export async function openBuildDetail(services: TestServices) {
  await renderApp(services);
  fireEvent.press(await screen.findByTestId('kit-card'));
  await screen.findByRole('button', { name: 'Build menu' });
}

/** Stores a build in progress and presses one of the shortcuts on its Build Detail. */
export async function openBuildShortcut(shortcutLabel: string | RegExp, outline: BuildOutline) {
  const build = await seedActiveBuild(outline);
  await openBuildDetail(build.services);
  await press(shortcutLabel);
  return build;
}
