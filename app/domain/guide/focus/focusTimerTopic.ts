import type { GuideTopic } from '../guideContent';

export const FOCUS_TIMER_TOPIC: GuideTopic = {
  title: 'Focus timer',
  summary: 'Work, then rest, in the Pomodoro style.',
  featureLink: { label: 'Open Focus', routeName: 'Focus' },
  blocks: [
    {
      kind: 'steps',
      items: [
        'In Focus, choose Quick, Classic or Deep, or set your own times.',
        'Tap Start focus.',
        'When the alert comes, tap Start break. After the break, tap Start work.',
      ],
    },
    { kind: 'subheading', text: 'Good to know' },
    {
      kind: 'bullets',
      items: [
        'The next work period or break starts only when you say so, in Tarn or from the notification.',
        'A long break comes after the number of rounds you chose.',
        'The timer keeps running while Tarn is closed or the screen is off.',
        'Pause holds the time that is left. Stop ends the session.',
        'If you change the times mid-session, they apply from the next work period or break.',
      ],
    },
  ],
};
