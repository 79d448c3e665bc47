import { screen, within } from '@testing-library/react-native';
import { getClockDigits, openCustomizeTab } from '../support/customizeScreen';
import { pressButton, pressControl, renderApp } from '../support/renderApp';

/** An icon is a glyph from the private use area. */
function getButtonIcon(name) {
  return within(screen.getByRole('button', { name })).getByText(/^[\uE000-\uF8FF]$/, {
    includeHiddenElements: true,
  });
}

describe('the accent color', () => {
  it('Acceptance check 12: the clock and all widgets use the picked color', async () => {
    await renderApp();
    await openCustomizeTab('Color');

    await pressControl('radio', 'Blue');
    await pressButton('Back');

    expect(getClockDigits()).toHaveStyle({ color: '#0059E8' });
    expect(getButtonIcon('Log Water')).toHaveStyle({ color: '#0059E8' });
    expect(getButtonIcon('Add a task')).toHaveStyle({ color: '#0059E8' });
    expect(getButtonIcon(/^Start/)).toHaveStyle({ color: '#0059E8' });
  });
});
