import type { GuideTopic } from '../guideContent';

export const HOME_SCREEN_TOPIC: GuideTopic = {
  title: 'Home screen',
  summary: 'Three gestures and a shortcut bar.',
  featureLink: { label: 'Go to Home', routeName: 'Home' },
  blocks: [
    {
      kind: 'paragraph',
      text: 'Home shows the clock, your widgets and your favorite apps. It never scrolls, so there is nothing to get lost in.',
    },
    { kind: 'subheading', text: 'Gestures' },
    {
      kind: 'bullets',
      items: [
        'Swipe up for your apps.',
        'Swipe left for your tasks.',
        'Touch and hold an empty spot to open Customize.',
      ],
    },
    { kind: 'subheading', text: 'The shortcut bar' },
    {
      kind: 'paragraph',
      text: 'The bar at the bottom opens Habits, Tasks, Focus, Wellbeing, Settings and your apps. You can turn it off in Settings. Tarn’s own screens then appear at the end of your app list, and search always finds them.',
    },
    { kind: 'subheading', text: 'Make Tarn your home app' },
    {
      kind: 'steps',
      items: ['Open Settings in Tarn.', 'Beside Default home app, tap Turn on.', 'Choose Tarn.'],
    },
  ],
};
