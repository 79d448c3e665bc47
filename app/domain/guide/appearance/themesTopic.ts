import type { GuideTopic } from '../guideContent';

export const THEMES_TOPIC: GuideTopic = {
  title: 'Themes and color',
  summary: 'Light, dark, or matched to your wallpaper.',
  featureLink: { label: 'Open Customize', routeName: 'Customize' },
  blocks: [
    {
      kind: 'paragraph',
      text: 'Touch and hold an empty spot on Home to open Customize. The preview shows each change, and it is saved right away.',
    },
    { kind: 'subheading', text: 'Theme' },
    {
      kind: 'paragraph',
      text: 'A theme colors every screen in Tarn. System follows your phone’s dark mode. Auto takes its accent color from your wallpaper. If it finds no color there, it uses your own accent color.',
    },
    { kind: 'subheading', text: 'Color' },
    {
      kind: 'paragraph',
      text: 'One accent color applies to the clock and every widget. Tap a swatch, move the sliders or type a hex code. Picking a color turns Auto off.',
    },
    {
      kind: 'paragraph',
      text: 'Each swatch has a deep shade for light backgrounds and a bright one for dark. If a color of your own would be hard to read, Tarn makes it lighter or darker.',
    },
  ],
};
