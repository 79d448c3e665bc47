import type { GuideTopicId } from '../../domain/guide/guideTopic';
import type { IconName } from '../common/Icon';

export const ICONS_BY_TOPIC_ID: Record<GuideTopicId, IconName> = {
  screenTime: 'bar-chart-outline',
  grayscale: 'contrast',
};
