import type { GuideTopic } from '../guideContent';

export const WALLPAPERS_TOPIC: GuideTopic = {
  title: 'Wallpapers',
  summary: 'Still, animated, or a photo of your own.',
  featureLink: { label: 'Open Customize', routeName: 'Customize' },
  blocks: [
    {
      kind: 'paragraph',
      text: 'In Customize, tap Wallpaper. Your choice appears on Tarn’s Home, and your lock screen stays as it is.',
    },
    { kind: 'subheading', text: 'Animated' },
    {
      kind: 'paragraph',
      text: 'There are six: aurora, snowfall, fireflies, day and night, the solar system and a galaxy. To save battery, they draw at most 30 frames a second, and stop whenever Home is out of sight or the screen is off.',
    },
    {
      kind: 'paragraph',
      text: 'If animations are turned off in your phone’s Settings, they hold still.',
    },
    { kind: 'subheading', text: 'Your own photo' },
    {
      kind: 'paragraph',
      text: 'Tap Choose a photo, and dim it if the clock is hard to read. Tarn sees only the photo you pick, and keeps a copy on this phone. The photo is not part of a backup.',
    },
  ],
};
