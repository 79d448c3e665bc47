export type GuideTopicId = 'grayscale';
