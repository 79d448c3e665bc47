import type { GuideTopic } from '../guideContent';

export const SCREEN_TIME_TOPIC: GuideTopic = {
  title: 'Screen time',
  summary: 'Where your time goes, app by app.',
  featureLink: { label: 'Open Wellbeing', routeName: 'Wellbeing' },
  blocks: [
    {
      kind: 'paragraph',
      text: 'Wellbeing shows how long you used each app and how often you opened it. Tarn reads this from Android when you look. It is never stored, backed up or sent anywhere.',
    },
    { kind: 'subheading', text: 'Allow usage access' },
    {
      kind: 'steps',
      items: [
        'Open Wellbeing and tap Grant.',
        'Choose Tarn and allow usage access.',
        'Go back to Tarn. Your screen time appears right away.',
      ],
    },
    { kind: 'subheading', text: 'Reading the chart' },
    {
      kind: 'bullets',
      items: [
        'Day has a bar for each hour, Week for each day, and Month for each week.',
        'Tap a bar to see only the apps you used then. The arrows move to the bars beside it.',
        'Time in Tarn itself is left out.',
        'A day that Android no longer remembers reads No data, and does not count toward your average.',
      ],
    },
    { kind: 'subheading', text: 'Why Month is by weeks' },
    {
      kind: 'paragraph',
      text: 'Android keeps the details of your use for about a week. Further back it has only weekly totals, and Tarn keeps no copy of its own. So Month shows those weeks, each with its real dates. Android decides when they begin, so they may not match your calendar.',
    },
    {
      kind: 'paragraph',
      text: 'Weekly totals do not say how often an app was opened. When opens cover only part of a period, Wellbeing names the dates they cover.',
    },
    { kind: 'subheading', text: 'If the numbers look different' },
    {
      kind: 'paragraph',
      text: 'Other screen time tools may count the home screen or split screen in their own way, so small differences are normal.',
    },
  ],
};
