import type { GuideTopic } from '../guideContent';

export const ACCESSIBILITY_TOPIC: GuideTopic = {
  title: 'Accessibility service',
  summary: 'What it sees, and how to turn it off.',
  featureLink: { label: 'Review the service', routeName: 'AccessibilityDisclosure' },
  blocks: [
    {
      kind: 'paragraph',
      text: 'The service is optional, and stays off until you turn it on. It sees only which app is in front, so that Tarn can block the apps you chose during focus.',
    },
    { kind: 'subheading', text: 'What it never does' },
    {
      kind: 'bullets',
      items: [
        'It never reads messages, email or notifications.',
        'It never sees passwords or payment details.',
        'It never records what you type.',
        'It never saves or shares what it sees.',
      ],
    },
    { kind: 'subheading', text: 'Turn it off' },
    {
      kind: 'steps',
      items: [
        'In your phone’s Settings, open Accessibility.',
        'Tap Tarn app blocking. It may be under Downloaded apps or Installed apps.',
        'Turn it off.',
      ],
    },
    { kind: 'paragraph', text: 'Blocking stops. Everything else in Tarn keeps working.' },
  ],
};
