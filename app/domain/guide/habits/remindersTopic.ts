import type { GuideTopic } from '../guideContent';

export const REMINDERS_TOPIC: GuideTopic = {
  title: 'Reminders',
  summary: 'Up to ten times a day for each habit.',
  featureLink: { label: 'Open Habits', routeName: 'Habits' },
  blocks: [
    {
      kind: 'steps',
      items: [
        'Tap a habit, then Edit.',
        'Under Reminders, tap Add a time, or Spread over the day to add several.',
        'Tap Save habit.',
      ],
    },
    { kind: 'subheading', text: 'What to expect' },
    {
      kind: 'bullets',
      items: [
        'Reminders arrive while Tarn is closed, and after a restart.',
        'You can log from the notification without opening Tarn.',
        'They stay silent once you reach the target, and on skipped days, paused days and days off.',
        'When you travel, they follow local time.',
      ],
    },
  ],
};
