import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import type { InjectedServices } from '@/services/Services';
import { useOverlayStore } from '@/stores/useOverlayStore';

type Role = 'button' | 'tab' | 'checkbox' | 'radio' | 'switch';

/** Renders the whole app, which opens on Hub. */
export async function renderApp(services: InjectedServices) {
  useOverlayStore.setState(useOverlayStore.getInitialState());
  render(<App services={services} />);
  await screen.findByRole('tab', { name: 'Hub' });
}

/** Waits for a control to appear, and presses it. */
export async function press(name: string | RegExp, role: Role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function expectVisible(text: string | RegExp) {
  await waitFor(() => expect(screen.getAllByText(text)[0]).toBeVisible());
}

export async function expectAbsent(text: string | RegExp) {
  await waitFor(() => expect(screen.queryByText(text)).toBeNull());
}
