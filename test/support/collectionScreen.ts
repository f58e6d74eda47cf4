import { act, fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { type BuildOutline, seedBuild } from '../../dev/sampleData/seedBuild';
import { createTestServices, type TestServices } from './createTestServices';
import { press, renderApp } from './renderApp';

/** The tab navigator updates its state from a timer after each switch. */
const TAB_TRANSITION_MS = 100;

export async function openCollection(services: TestServices, segmentLabel: string) {
  await renderApp(services);
  await press('Collection', 'tab');
  await act(() => delay(TAB_TRANSITION_MS));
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
