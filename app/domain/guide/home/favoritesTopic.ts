import type { GuideTopic } from '../guideContent';

export const FAVORITES_TOPIC: GuideTopic = {
  title: 'Favorite apps',
  summary: 'Up to six apps, one tap away.',
  featureLink: { label: 'Open your apps', routeName: 'Drawer' },
  blocks: [
    { kind: 'steps', items: ['Swipe up on Home.', 'Touch and hold an app.', 'Tap Add to Home.'] },
    { kind: 'paragraph', text: 'To move or remove a favorite, touch and hold it on Home.' },
  ],
};
