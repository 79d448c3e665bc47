import type { GuideTopic } from '../guideContent';

export const HABITS_TOPIC: GuideTopic = {
  title: 'Daily habits',
  summary: 'Set a target and log it with one tap.',
  featureLink: { label: 'Open Habits', routeName: 'Habits' },
  blocks: [
    {
      kind: 'steps',
      items: [
        'In Habits, tap New habit.',
        'Give it a name, a daily target from 1 to 100, and a unit such as pages.',
        'Choose its days and tap Save habit.',
      ],
    },
    { kind: 'subheading', text: 'Logging' },
    {
      kind: 'bullets',
      items: [
        'Tap a habit’s button to log one. Undo appears for a few seconds.',
        'Touch and hold a habit to set an exact count or skip the day.',
        'To correct an earlier day, choose it at the top of Habits.',
        'Each day starts fresh at midnight.',
      ],
    },
    { kind: 'subheading', text: 'Changing a habit' },
    {
      kind: 'paragraph',
      text: 'Tap a habit, then Edit. A new target applies from today, so your history stays as it was. Pausing keeps the history and silences reminders. Deleting removes both.',
    },
    {
      kind: 'paragraph',
      text: 'Reorder habits with the button beside New habit. Home follows the same order.',
    },
  ],
};
