import type { GuideTopic } from '../guideContent';

export const APP_BLOCKING_TOPIC: GuideTopic = {
  title: 'Blocking apps',
  summary: 'Keep distractions closed while you work.',
  featureLink: { label: 'Open Focus', routeName: 'Focus' },
  blocks: [
    {
      kind: 'steps',
      items: [
        'In Focus, under Blocking, turn on the accessibility service if Tarn asks.',
        'Turn on Block apps.',
        'Tap Block list and choose the apps.',
      ],
    },
    {
      kind: 'paragraph',
      text: 'While a work timer runs, opening one of them shows the time that is left instead. Nothing is blocked during a break or a pause.',
    },
    {
      kind: 'paragraph',
      text: 'Tarn, your phone app and your phone’s Settings can never be blocked.',
    },
    { kind: 'subheading', text: 'If blocking stops' },
    {
      kind: 'paragraph',
      text: 'A force stop turns the accessibility service off. Turn it on again from Focus or Settings.',
    },
  ],
};
