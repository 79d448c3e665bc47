import type { GuideTopic } from '../guideContent';

export const LEAVING_TOPIC: GuideTopic = {
  title: 'Leaving Tarn',
  summary: 'Switch to another home app, or uninstall.',
  featureLink: { label: 'Open Settings', routeName: 'Settings' },
  blocks: [
    {
      kind: 'steps',
      items: ['In Settings, tap Use another home app.', 'Choose the launcher you want.'],
    },
    {
      kind: 'paragraph',
      text: 'Your data stays, reminders keep coming, and Tarn opens from its icon like any other app.',
    },
    { kind: 'subheading', text: 'Before you uninstall' },
    {
      kind: 'bullets',
      items: [
        'Turn off grayscale and its schedule in Wellbeing, or the screen may stay gray.',
        'Back up if you might return. Uninstalling deletes everything Tarn has stored.',
      ],
    },
  ],
};
