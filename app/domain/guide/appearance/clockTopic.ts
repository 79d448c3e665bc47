import type { GuideTopic } from '../guideContent';

export const CLOCK_TOPIC: GuideTopic = {
  title: 'Clock and fonts',
  summary: 'Sixteen fonts and a choice of clocks.',
  featureLink: { label: 'Open Customize', routeName: 'Customize' },
  blocks: [
    { kind: 'subheading', text: 'Font' },
    {
      kind: 'paragraph',
      text: 'In Customize, tap Font and choose one of 16. It sets the clock, titles and favorite apps. Atkinson Hyperlegible, made for low vision, sets the other text too.',
    },
    { kind: 'subheading', text: 'Clock' },
    {
      kind: 'paragraph',
      text: 'Tap Clock to choose a style, and 12-hour or 24-hour time. Every time in Tarn follows that choice, reminders and schedules included.',
    },
  ],
};
