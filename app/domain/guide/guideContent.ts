export type GuideBlock =
  | { kind: 'paragraph' | 'subheading' | 'command'; text: string }
  | { kind: 'steps' | 'bullets'; items: string[] };

export interface GuideTopic {
  title: string;
  /** One sentence, shown in the list and under the title. */
  summary: string;
  blocks: GuideBlock[];
  /** The button to the feature. `routeName` must name a route that needs no params. */
  featureLink: { label: string; routeName: 'Wellbeing' };
}
