import type { GuideTopic } from '../guideContent';

export const BELL_TOPIC: GuideTopic = {
  title: 'The bell',
  summary: 'It appears only when something needs you.',
  featureLink: { label: 'Go to Home', routeName: 'Home' },
  blocks: [
    {
      kind: 'paragraph',
      text: 'The bell sits at the top of Home. It shows nothing from other apps, only these:',
    },
    {
      kind: 'bullets',
      items: [
        'Habits still below their target after a reminder time.',
        'Open tasks that are due today or overdue.',
        'A work period or break that has ended.',
      ],
    },
    { kind: 'subheading', text: 'Clearing it' },
    {
      kind: 'paragraph',
      text: 'Tap the bell, then deal with each item or tap Clear all. Clearing does not complete or delete anything. The bell returns when something new comes up, such as a later reminder.',
    },
  ],
};
