import { colord } from 'colord';
import { HABIT_COLOR_IDS } from '../../../domain/habits/habit';
import { getHabitColor } from '../../../theme/habitColors';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../../theme/palettes';
import { getPartialFillColor } from './dayAppearance';

function compositeColors(foregroundColor, backgroundColor) {
  const foreground = colord(foregroundColor).toRgb();
  const background = colord(backgroundColor).toRgb();
  const [r, g, b] = ['r', 'g', 'b'].map(
    (channel) => foreground[channel] * foreground.a + background[channel] * (1 - foreground.a),
  );
  return colord({ r, g, b });
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('getPartialFillColor in the %s theme', (_, palette) => {
  it.each(HABIT_COLOR_IDS)('keeps the day number legible on %s', (colorId) => {
    const { surface, text } = palette.colors;

    const fillColor = getPartialFillColor(getHabitColor(colorId, palette));

    expect(compositeColors(fillColor, surface).contrast(text)).toBeGreaterThanOrEqual(4.5);
  });
});
