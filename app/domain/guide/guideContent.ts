export type GuideBlock =
  | { kind: 'paragraph' | 'subheading' | 'command'; text: string }
  | { kind: 'steps' | 'bullets'; items: string[] };

/** The routes that a topic can open. None needs params. */
type FeatureRouteName =
  | 'About'
  | 'AccessibilityDisclosure'
  | 'Customize'
  | 'Drawer'
  | 'Focus'
  | 'Habits'
  | 'HiddenApps'
  | 'Home'
  | 'Settings'
  | 'Tasks'
  | 'Wellbeing';

export interface GuideTopic {
  title: string;
  /** One sentence, shown in the list and under the title. */
  summary: string;
  blocks: GuideBlock[];
  /** The button to the feature. */
  featureLink: { label: string; routeName: FeatureRouteName };
}
