import { act, fireEvent, screen } from '@testing-library/react-native';

import { type BuildOutline, seedBuild } from '../../dev/sampleData/seedBuild';
import { createTestServices, type TestServices } from './createTestServices';
import { press, renderApp } from './renderApp';

export async function openCollection(services: TestServices, segmentLabel: string) {
  await renderApp(services);
  await press('Collection', 'tab');
  await press(new RegExp(`^${segmentLabel} \\d+$`), 'tab');
}

/** Opens the Completed segment with one build in it. */
export async function openCompletedBuild(outline: BuildOutline = {}) {
  const services = await createTestServices();
  const build = await seedBuild(services.database, { state: 'completed', ...outline });
  await openCollection(services, 'Completed');
  return { services, ...build };
}

export async function chooseKitMenuItem(label: string) {
  await press('Kit menu');
  await press(label);
}

export async function enterText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
