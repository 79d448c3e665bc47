import type { GuideTopic } from '../guideContent';

export const EXPORT_TOPIC: GuideTopic = {
  title: 'Export history',
  summary: 'Your habits as a spreadsheet.',
  featureLink: { label: 'Open Settings', routeName: 'Settings' },
  blocks: [
    {
      kind: 'paragraph',
      text: 'In Settings, tap Export habit history and choose a folder. You get a CSV file with the date, habit, count, target, unit and status of each day.',
    },
    {
      kind: 'paragraph',
      text: 'An export can’t be restored. To keep a full copy of your data, use Back up.',
    },
  ],
};
