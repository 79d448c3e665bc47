import type { GuideTopic } from '../guideContent';

export const RESET_TOPIC: GuideTopic = {
  title: 'Starting over',
  summary: 'Reset Tarn to how it began.',
  featureLink: { label: 'Open Settings', routeName: 'Settings' },
  blocks: [
    {
      kind: 'paragraph',
      text: 'In Settings, tap Reset. Tarn lists what it will delete and asks first.',
    },
    {
      kind: 'bullets',
      items: [
        'Your habits, history, tasks, settings, app lists, wallpaper photo and safety copy are deleted.',
        'Reminders stop, blocking ends and color returns.',
        'Water starts fresh, and setup opens again.',
      ],
    },
    {
      kind: 'paragraph',
      text: 'A reset can’t be undone. Backup files that you saved are left alone, so tap Back up first if you might want your data back.',
    },
  ],
};
