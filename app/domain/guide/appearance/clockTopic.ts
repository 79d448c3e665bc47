import type { GuideTopic } from '../guideContent';

export const CLOCK_TOPIC: GuideTopic = {
  title: 'Clock and fonts',
  summary: 'Sixteen fonts and a choice of clocks.',
  featureLink: { label: 'Open Customize', routeName: 'Customize' },
  blocks: [
    { kind: 'subheading', text: 'Font' },
    {
      kind: 'paragraph',
      text: 'In Customize, tap Font and choose one of 16. All of them come with Tarn, so nothing is downloaded.',
    },
    { kind: 'subheading', text: 'Clock' },
    {
      kind: 'paragraph',
      text: 'Tap Clock to choose a style, and 12-hour or 24-hour time. Every time in Tarn follows that choice, reminders and schedules included.',
    },
  ],
};
