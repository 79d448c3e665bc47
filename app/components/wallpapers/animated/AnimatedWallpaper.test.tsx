import { Shader, Skia } from '@shopify/react-native-skia';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton, renderApp, runAndSettle } from '../../../../test/support/renderApp';
import { simulateDisplay } from '../../../../test/support/simulatedDisplay';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 412, height: 915 } } };

let display;
afterEach(() => display.restore());

function getScene() {
  return screen.getByTestId('wallpaper-scene', { includeHiddenElements: true });
}

async function renderHomeWithAurora(refreshRateHz = 60) {
  display = simulateDisplay(refreshRateHz);
  const { device, runtime } = await renderApp();
  await runAndSettle(() =>
    runtime.stores.settings.changeSettings({ wallpaper: { kind: 'animated', id: 'aurora' } }),
  );
  await runAndSettle(() => fireEvent(getScene(), 'layout', LAYOUT_EVENT));
  return device;
}

/** Skia draws a frame for each change of the uniforms. The first second lets a start or stop settle. */
async function measureFramesPerSecond() {
  const { uniforms } = screen.UNSAFE_getByType(Shader).props;
  await display.countChangesInOneSecond(uniforms);
  return display.countChangesInOneSecond(uniforms);
}

describe('an animated wallpaper on Home', () => {
  it.each([60, 90, 120])('draws 30 frames a second on a %d Hz display', async (refreshRateHz) => {
    await renderHomeWithAurora(refreshRateHz);

    expect(await measureFramesPerSecond()).toBe(30);
  });

  it('draws its frames without a React render', async () => {
    await renderHomeWithAurora();
    const initialProps = screen.UNSAFE_getByType(Shader).props;

    await measureFramesPerSecond();

    expect(screen.UNSAFE_getByType(Shader).props).toBe(initialProps);
  });

  it('draws no frame while Tarn is in the background or the screen is off', async () => {
    const device = await renderHomeWithAurora();

    await runAndSettle(() => device.lifecycle.setActive(false));

    expect(await measureFramesPerSecond()).toBe(0);
  });

  it('resumes when Tarn is active again', async () => {
    const device = await renderHomeWithAurora();
    await runAndSettle(() => device.lifecycle.setActive(false));

    await runAndSettle(() => device.lifecycle.setActive(true));

    expect(await measureFramesPerSecond()).toBe(30);
  });

  it('draws no frame while another screen covers Home', async () => {
    await renderHomeWithAurora();

    await pressButton('Tasks');

    expect(await measureFramesPerSecond()).toBe(0);
  });

  it('draws no frame while reduced motion is on', async () => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);

    await renderHomeWithAurora();

    expect(await measureFramesPerSecond()).toBe(0);
  });

  it('stops when reduced motion is turned on', async () => {
    await renderHomeWithAurora();
    const [, listener] = jest
      .mocked(AccessibilityInfo.addEventListener)
      .mock.calls.findLast(([eventName]) => eventName === 'reduceMotionChanged');

    await runAndSettle(() => listener(true));

    expect(await measureFramesPerSecond()).toBe(0);
  });

  it('falls back to a plain color when its shader does not compile', async () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const compileSpy = jest.spyOn(Skia.RuntimeEffect, 'Make').mockReturnValue(null);

    await renderHomeWithAurora();
    compileSpy.mockRestore();

    expect(getScene()).toBeEmptyElement();
    expect(getScene()).toHaveStyle({ backgroundColor: '#0B1626' });
  });
});
