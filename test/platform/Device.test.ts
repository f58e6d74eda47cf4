import { IMPLEMENTATIONS } from './harnesses/implementations';

describe.each(IMPLEMENTATIONS)('Device: $name', ({ createHarness }) => {
  test('plays a haptic', async () => {
    const { services, getDeviceState } = await createHarness();
    services.device.playLightHaptic();
    expect(getDeviceState().hapticCount).toBe(1);
  });

  test('keeps the screen awake until that is disabled', async () => {
    const { services, getDeviceState } = await createHarness();
    services.device.setKeepAwake(true);
    expect(getDeviceState().isAwake).toBe(true);
    services.device.setKeepAwake(false);
    expect(getDeviceState().isAwake).toBe(false);
  });

  test('hides the splash screen', async () => {
    const { services, getDeviceState } = await createHarness();
    await services.device.hideSplashScreen();
    expect(getDeviceState().isSplashScreenHidden).toBe(true);
  });
});
