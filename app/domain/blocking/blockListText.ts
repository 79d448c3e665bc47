import { selectPlural } from '../common/text';

const MAX_LISTED_ITEM_COUNT = 3;

export function formatAppCount(appCount: number): string {
  return `${appCount} ${selectPlural(appCount, 'app')}`;
}

/** Returns "Clips, News and Social", or "Clips, News and 4 more" for a longer list. */
export function formatAppLabels(labels: string[]): string {
  if (labels.length > MAX_LISTED_ITEM_COUNT) {
    const listedLabels = labels.slice(0, MAX_LISTED_ITEM_COUNT - 1);
    return `${listedLabels.join(', ')} and ${labels.length - listedLabels.length} more`;
  }
  if (labels.length > 1) {
    return `${labels.slice(0, -1).join(', ')} and ${labels.at(-1)}`;
  }
  return labels[0] ?? 'Choose the apps that distract you';
}
