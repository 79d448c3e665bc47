import type { GuideTopic } from '../guideContent';

export const WATER_TOPIC: GuideTopic = {
  title: 'Water',
  summary: 'Built in, by the glass or by volume.',
  featureLink: { label: 'Open Habits', routeName: 'Habits' },
  blocks: [
    {
      kind: 'paragraph',
      text: 'Water starts with a target of eight glasses a day. Each tap logs one glass.',
    },
    {
      kind: 'bullets',
      items: [
        'Tap Water to log a cup, a can, a bottle or another amount.',
        'Tap Edit to change the target or the glass size, or to switch between ml and fl oz.',
        'Tap Remind me through the day to add a set of reminders at once.',
      ],
    },
    { kind: 'subheading', text: 'If you don’t want it' },
    {
      kind: 'paragraph',
      text: 'Water can’t be deleted, but you can pause it. Tap Water, then Edit, then Pause habit.',
    },
  ],
};
