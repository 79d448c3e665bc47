import type { GuideTopic } from '../guideContent';

export const PERMISSIONS_TOPIC: GuideTopic = {
  title: 'Permissions',
  summary: 'What each is for, and restricted settings.',
  featureLink: { label: 'Open Settings', routeName: 'Settings' },
  blocks: [
    { kind: 'paragraph', text: 'You can leave any of them off. Settings shows which are on.' },
    {
      kind: 'bullets',
      items: [
        'Default home app makes Tarn your home screen.',
        'Notifications bring reminders and focus alerts.',
        'Exact alarms keep them on time.',
        'Usage access shows your screen time.',
        'Accessibility blocks apps during focus.',
        'Grayscale takes the color out of the screen.',
      ],
    },
    { kind: 'subheading', text: 'If a setting is restricted' },
    {
      kind: 'paragraph',
      text: 'Android may refuse usage access or accessibility for an app that was not installed from a store.',
    },
    {
      kind: 'steps',
      items: [
        'Try to turn it on once, and let Android refuse.',
        'In Tarn’s Settings, tap “Permission won’t turn on?”, then Open App info.',
        'Tap the three dots at the top, then Allow restricted settings.',
        'Come back and try again.',
      ],
    },
  ],
};
