import { screen } from '@testing-library/react-native';
import { getClockDigits, openCustomizeTab } from '../../test/support/customizeScreen';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
  submitText,
} from '../../test/support/renderApp';

describe('a theme', () => {
  it('reaches the system bars', async () => {
    const { device } = await renderApp();
    await openCustomizeTab('Theme');

    await pressControl('radio', 'Fjord');

    expect(device.systemBars.getAppearance()).toEqual({ isDark: true, windowColor: '#0B1424' });
  });

  it('persists across a restart', async () => {
    const { device } = await renderApp();
    await openCustomizeTab('Theme');
    await pressControl('radio', 'Pine');

    await renderApp(device);

    expect(getClockDigits()).toHaveStyle({ color: '#8FDCA4' });
  });

  it('that is light turns dark on Home over a dark wallpaper', async () => {
    const { device, runtime } = await renderApp();
    const wallpaper = { kind: 'animated', id: 'aurora' };

    await runAndSettle(() => runtime.stores.settings.changeSettings({ wallpaper }));

    expect(device.systemBars.getAppearance()).toEqual({ isDark: true, windowColor: '#09090B' });
  });
});

describe('the accent picker', () => {
  beforeEach(async () => {
    await renderApp();
    await openCustomizeTab('Color');
  });

  it('applies six hex digits as they are typed', async () => {
    await enterText('Hex color', '1a2b3c');
    await pressButton('Back');

    expect(getClockDigits()).toHaveStyle({ color: '#1A2B3C' });
  });

  it('applies three hex digits on submit', async () => {
    await enterText('Hex color', '#135');

    await submitText('Hex color');

    expect(screen.getByLabelText('Hex color')).toHaveDisplayValue('#113355');
  });

  it('keeps invalid text and explains the format', async () => {
    await enterText('Hex color', '#12');

    await submitText('Hex color');

    expect(screen.getByLabelText('Hex color')).toHaveDisplayValue('#12');
    expect(screen.getByText('Enter a color like #1A2B3C or #ABC.')).toBeOnTheScreen();
  });

  it('shows a note when it adjusts an illegible color', async () => {
    await enterText('Hex color', '#FFEE88');

    expect(screen.getByText('Shown darker on Home, so that it stays readable.')).toBeOnTheScreen();
  });

  it('keeps a swatch selected when Home turns dark', async () => {
    await pressControl('radio', 'Neutral');
    await pressControl('tab', 'Theme');

    await pressControl('radio', 'Ink');
    await pressControl('tab', 'Color');

    expect(screen.getByRole('radio', { name: 'Neutral' })).toBeChecked();
  });

  it('shows the bright shade of a swatch when Home turns dark', async () => {
    await pressControl('radio', 'Neutral');
    await pressControl('tab', 'Theme');

    await pressControl('radio', 'Ink');
    await pressButton('Back');

    expect(getClockDigits()).toHaveStyle({ color: '#FAFAFA' });
  });

  it('turns Auto off', async () => {
    await pressControl('tab', 'Theme');
    await pressControl('switch', 'Auto');
    await pressControl('tab', 'Color');

    await pressControl('radio', 'Teal');
    await pressControl('tab', 'Theme');

    expect(screen.getByRole('switch', { name: 'Auto' })).not.toBeChecked();
  });
});

describe('a font', () => {
  beforeEach(async () => {
    await renderApp();
    await openCustomizeTab('Font');
  });

  it('sets the title of the open screen', async () => {
    await pressControl('radio', 'Caveat');

    expect(screen.getByText('Customize')).toHaveStyle({ fontFamily: 'Caveat_600SemiBold' });
  });

  it.each([
    ['Caveat', 'NunitoSans_400Regular'],
    ['Atkinson Hyperlegible', 'AtkinsonHyperlegible_400Regular'],
  ])('named %s has body text in %s', async (fontName, fontFamily) => {
    await pressControl('radio', fontName);

    expect(screen.getByText('For low vision')).toHaveStyle({ fontFamily });
  });
});

describe('the clock', () => {
  beforeEach(async () => {
    await renderApp();
    await openCustomizeTab('Clock');
  });

  it('shows the time in words', async () => {
    await pressControl('radio', 'Words');
    await pressButton('Back');

    expect(screen.getByText('eight past')).toBeOnTheScreen();
  });

  it.each([
    ['12-hour', '2:08 pm'],
    ['24-hour', '14:08'],
  ])('shows %s time as %s', async (formatName, expectedText) => {
    await pressControl('tab', formatName);
    await pressButton('Back');

    expect(getClockDigits()).toHaveTextContent(expectedText);
  });
});
