import type { GuideTopic } from '../guideContent';

export const WIDGETS_TOPIC: GuideTopic = {
  title: 'Widgets',
  summary: 'Habits, tasks and focus, right on Home.',
  featureLink: { label: 'Open Settings', routeName: 'Settings' },
  blocks: [
    {
      kind: 'bullets',
      items: [
        'Habits shows today’s progress. Tap a habit’s button to log one.',
        'Tasks shows what is open. Tap a task to complete it.',
        'Focus starts, pauses and resumes your timer.',
      ],
    },
    { kind: 'paragraph', text: 'Turn each widget on or off in Settings, under On Home.' },
    { kind: 'subheading', text: 'When space is short' },
    {
      kind: 'paragraph',
      text: 'Widgets show as many rows as fit, habits first. Habits without a row become small buttons that still log one. The rest are behind a link such as “+2 more”. To make room, turn off a widget or remove a favorite app.',
    },
    { kind: 'paragraph', text: 'Widgets from other apps can’t be added to Home.' },
  ],
};
