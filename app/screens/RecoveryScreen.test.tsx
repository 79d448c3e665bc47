import { render, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { App } from '../../App';
import { pressButton, renderApp, runAndSettle } from '../../test/support/renderApp';
import { createTestDevice } from '../../test/support/testDevice';
import { createAppRuntime } from '../runtime/createAppRuntime';

/** An invalid language tag makes the clock's date formatter throw while rendering. */
function createDeviceThatFailsToRender() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = createTestDevice();
  device.localization.setLocale({ ...device.localization.getLocale(), languageTag: '!' });
  return device;
}

describe('RecoveryScreen', () => {
  afterEach(() => {
    jest.mocked(useColorScheme).mockReturnValue('light');
  });

  it('opens an app after a rendering error', async () => {
    const { device } = await renderApp(createDeviceThatFailsToRender());

    await pressButton('Camera');

    expect(device.systemNavigation.getForegroundPackage()).toBe('com.example.camera');
  });

  it('follows the dark mode of the system', async () => {
    jest.mocked(useColorScheme).mockReturnValue('dark');

    await renderApp(createDeviceThatFailsToRender());

    expect(screen.getByText('Tarn ran into a problem')).toHaveStyle({ color: '#FAFAFA' });
  });

  it('reloads Tarn on request', async () => {
    const { device } = await renderApp(createDeviceThatFailsToRender());

    await pressButton('Restart Tarn');

    expect(device.lifecycle.getReloadCount()).toBe(1);
  });

  it('lists the apps when storage never responds', async () => {
    const device = createTestDevice();
    device.keyValueStorage.getItem = () => new Promise(() => {});
    render(<App runtime={createAppRuntime(device)} />);

    await runAndSettle(() => device.clock.advance(4000));

    expect(screen.getByRole('button', { name: 'Camera' })).toBeOnTheScreen();
  });
});
