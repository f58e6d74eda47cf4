import { delay } from 'es-toolkit';

import { IMPLEMENTATIONS } from './harnesses/implementations';

describe.each(IMPLEMENTATIONS)('NetworkMonitor: $name', ({ createHarness }) => {
  async function subscribeListener(isInitiallyOnline: boolean) {
    const { services, setOnline } = await createHarness();
    const listener = jest.fn();
    setOnline(isInitiallyOnline);
    const unsubscribe = services.networkMonitor.subscribe(listener);
    await delay(0);
    return { listener, setOnline, unsubscribe };
  }

  test.each([true, false])('reports the current state isOnline=%s', async isOnline => {
    const { listener } = await subscribeListener(isOnline);
    expect(listener).toHaveBeenLastCalledWith(isOnline);
  });

  test('reports a change', async () => {
    const { listener, setOnline } = await subscribeListener(true);
    setOnline(false);
    expect(listener).toHaveBeenLastCalledWith(false);
  });

  test('reports nothing after unsubscribing', async () => {
    const { listener, setOnline, unsubscribe } = await subscribeListener(true);
    unsubscribe();
    setOnline(false);
    expect(listener).not.toHaveBeenCalledWith(false);
  });
});
