import type { GuideTopic } from '../guideContent';

export const APP_DRAWER_TOPIC: GuideTopic = {
  title: 'Finding apps',
  summary: 'Every app in one drawer, with search.',
  featureLink: { label: 'Open your apps', routeName: 'Drawer' },
  blocks: [
    { kind: 'paragraph', text: 'Swipe up on Home to see your apps in alphabetical order.' },
    {
      kind: 'bullets',
      items: [
        'Type a few letters to search. Initials work too, so “yt” finds YouTube.',
        'Press the keyboard’s action key to open the first result.',
        'Slide along the letters at the edge to jump through the list.',
        'Touch and hold an app to rename it or open its App info. Search still finds the original name.',
      ],
    },
    { kind: 'subheading', text: 'If an app is missing' },
    {
      kind: 'paragraph',
      text: 'Look under Hidden apps, at the end of the list. Apps in a work profile are listed with a Work tag. Apps in Android’s private space are not listed.',
    },
  ],
};
