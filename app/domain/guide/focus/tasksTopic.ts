import type { GuideTopic } from '../guideContent';

export const TASKS_TOPIC: GuideTopic = {
  title: 'Tasks',
  summary: 'A to-do list, one swipe from Home.',
  featureLink: { label: 'Open Tasks', routeName: 'Tasks' },
  blocks: [
    {
      kind: 'paragraph',
      text: 'Swipe left on Home and type in the field at the top. It stays ready, so you can add several in a row.',
    },
    {
      kind: 'bullets',
      items: [
        'Tap a task to complete it, and again to reopen it.',
        'Touch and hold a task to change its title or due date.',
        'Swipe a task left to delete it. You have five seconds to undo.',
        'Done tasks move to the end. Tap Clear to delete them all.',
      ],
    },
    { kind: 'subheading', text: 'Due dates' },
    {
      kind: 'paragraph',
      text: 'A task appears in the bell from the day it is due. Tasks send no notifications.',
    },
  ],
};
