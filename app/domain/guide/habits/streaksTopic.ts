import type { GuideTopic } from '../guideContent';

export const STREAKS_TOPIC: GuideTopic = {
  title: 'Streaks and history',
  summary: 'What counts, and what never breaks one.',
  featureLink: { label: 'Open Habits', routeName: 'Habits' },
  blocks: [
    {
      kind: 'paragraph',
      text: 'Tap a habit to see its streaks, its last seven days, a calendar and a grid of each year.',
    },
    { kind: 'subheading', text: 'How a streak works' },
    {
      kind: 'bullets',
      items: [
        'Every day that reaches its target adds one.',
        'A scheduled day that ends below its target starts the streak over.',
        'Skipped days, paused days and days off never break it.',
        'Today does not count against you until it ends.',
      ],
    },
    { kind: 'subheading', text: 'Forgot to log?' },
    {
      kind: 'paragraph',
      text: 'Tap the day in the calendar and set its count. Your streak updates right away.',
    },
  ],
};
