import type { GuideTopic } from '../guideContent';

export const LATE_REMINDERS_TOPIC: GuideTopic = {
  title: 'Late reminders',
  summary: 'What to check when one is late or missing.',
  featureLink: { label: 'Open Settings', routeName: 'Settings' },
  blocks: [
    {
      kind: 'paragraph',
      text: 'First, open Settings in Tarn and check that Notifications and Exact alarms are both on. This also applies to focus alerts.',
    },
    { kind: 'subheading', text: 'Battery settings' },
    {
      kind: 'paragraph',
      text: 'Some phones put apps to sleep to save battery, and their reminders with them.',
    },
    {
      kind: 'steps',
      items: [
        'In your phone’s Settings, open Apps, then Tarn.',
        'Open Battery and choose Unrestricted. The wording differs between phones.',
        'If your phone has an Autostart setting, allow it for Tarn.',
      ],
    },
    { kind: 'subheading', text: 'After a force stop' },
    {
      kind: 'paragraph',
      text: 'Force stop cancels all of an app’s alarms, and so do some cleaner apps. Open Tarn once and it sets them again.',
    },
    { kind: 'subheading', text: 'If it arrives without a sound' },
    {
      kind: 'paragraph',
      text: 'Check Do Not Disturb, and Habit reminders in your phone’s notification settings for Tarn.',
    },
  ],
};
