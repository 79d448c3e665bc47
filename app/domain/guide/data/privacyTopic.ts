import type { GuideTopic } from '../guideContent';

export const PRIVACY_TOPIC: GuideTopic = {
  title: 'Privacy',
  summary: 'Everything stays on this phone.',
  featureLink: { label: 'Open About', routeName: 'About' },
  blocks: [
    {
      kind: 'paragraph',
      text: 'Tarn collects no data and shares none. It has no account, ads or analytics, and never connects to the internet.',
    },
    {
      kind: 'bullets',
      items: [
        'Your habits, tasks and settings are stored only on this phone.',
        'Screen time is read from Android when you look, and is never stored.',
        'The accessibility service sees only which app is in front.',
        'Tarn is left out of Android’s cloud backup.',
      ],
    },
    {
      kind: 'paragraph',
      text: 'Your data leaves Tarn only in a backup or export that you make. Those files are not encrypted, so keep them somewhere you trust.',
    },
  ],
};
