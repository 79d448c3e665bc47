import type { GuideTopic } from '../guideContent';

export const HIDDEN_APPS_TOPIC: GuideTopic = {
  title: 'Hidden apps',
  summary: 'Out of sight, still installed.',
  featureLink: { label: 'Open hidden apps', routeName: 'HiddenApps' },
  blocks: [
    {
      kind: 'paragraph',
      text: 'Touch and hold an app, then tap Hide. It leaves your app list, search and Home. It can still send notifications.',
    },
    { kind: 'subheading', text: 'Bring one back' },
    {
      kind: 'steps',
      items: [
        'Swipe up on Home and scroll to the end.',
        'Tap Hidden apps.',
        'Tap Unhide, or tap the app’s name to open it just once.',
      ],
    },
  ],
};
