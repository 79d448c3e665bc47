import { selectPlural } from '../common/text';

const MAX_LISTED_ITEM_COUNT = 3;

export function formatAppCount(appCount: number): string {
  return `${appCount} ${selectPlural(appCount, 'app')}`;
}

/** Returns "Clips, News and Social", or "Clips, News and 4 more" for a longer list. */
export function formatAppNames(names: string[]): string {
  if (names.length > MAX_LISTED_ITEM_COUNT) {
    const listedNames = names.slice(0, MAX_LISTED_ITEM_COUNT - 1);
    return `${listedNames.join(', ')} and ${names.length - listedNames.length} more`;
  }
  if (names.length > 1) {
    return `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
  }
  return names[0] ?? 'Choose the apps that distract you';
}
