import { GRANT_COMMAND } from '../../grayscale/grantCommand';
import type { GuideTopic } from '../guideContent';

export const GRAYSCALE_TOPIC: GuideTopic = {
  title: 'Grayscale',
  summary: 'A quieter screen, by hand or on a schedule.',
  featureLink: { label: 'Open Wellbeing', routeName: 'Wellbeing' },
  blocks: [
    {
      kind: 'paragraph',
      text: 'Without color, a phone is easier to put down. Grayscale covers the whole screen, in every app. Android needs your permission first, and there are two ways to give it.',
    },
    { kind: 'subheading', text: 'On Android 15 or later' },
    {
      kind: 'steps',
      items: [
        'In Wellbeing, tap Set up grayscale, then Open settings.',
        'Choose Tarn and allow it. The page is called Do Not Disturb access or Modes access.',
        'Go back to Tarn and turn on Grayscale.',
      ],
    },
    {
      kind: 'paragraph',
      text: 'This adds a mode named Tarn grayscale to your phone. It changes only the colors and does not silence calls or notifications.',
    },
    { kind: 'subheading', text: 'On any version, with a computer' },
    {
      kind: 'steps',
      items: [
        'In your phone’s Settings, open About phone and tap Build number seven times.',
        'Open Developer options and turn on USB debugging.',
        'Install Android’s Platform Tools on the computer. They include adb.',
        'Connect the phone with a cable and allow the computer when the phone asks.',
        'Run this command in a terminal.',
      ],
    },
    { kind: 'command', text: GRANT_COMMAND },
    {
      kind: 'paragraph',
      text: 'You can turn USB debugging off afterward. The permission lasts until you uninstall Tarn. If you use color correction, Tarn puts it back when grayscale ends.',
    },
    { kind: 'subheading', text: 'Using a schedule' },
    {
      kind: 'bullets',
      items: [
        'Turn on Schedule, then tap Edit schedule to choose a start, an end and the days. It works while Tarn is closed and after a restart.',
        'A night belongs to the day it starts, so Friday runs into Saturday morning.',
        'A change by hand holds until the schedule next starts or ends. With no schedule, it holds until you change it.',
      ],
    },
    { kind: 'subheading', text: 'If the screen stays in color' },
    {
      kind: 'bullets',
      items: [
        'In your phone’s Settings, check that Tarn still has access and that the Tarn grayscale mode is not disabled.',
        'Some phones ignore grayscale in modes. Use the command instead.',
        'If the command is refused on a Xiaomi phone, also turn on USB debugging (Security settings).',
        'If the schedule runs late, open Edit schedule and turn on exact alarms.',
      ],
    },
    { kind: 'subheading', text: 'If the screen stays gray' },
    {
      kind: 'bullets',
      items: [
        'Turn Grayscale on and off again.',
        'Check Bedtime mode and your other modes. Tarn cannot undo their grayscale.',
        'If you uninstalled Tarn or cleared its storage while the screen was gray, turn off Color correction under Accessibility in your phone’s Settings.',
      ],
    },
  ],
};
