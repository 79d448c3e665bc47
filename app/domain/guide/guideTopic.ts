import { GRAYSCALE_TOPIC } from './wellbeing/grayscaleTopic';
import { SCREEN_TIME_TOPIC } from './wellbeing/screenTimeTopic';

export const GUIDE_TOPICS = {
  screenTime: SCREEN_TIME_TOPIC,
  grayscale: GRAYSCALE_TOPIC,
};

export type GuideTopicId = keyof typeof GUIDE_TOPICS;

export interface GuideSection {
  title: string;
  topicIds: GuideTopicId[];
}

export const GUIDE_SECTIONS: GuideSection[] = [
  { title: 'Wellbeing', topicIds: ['screenTime', 'grayscale'] },
];
