import type { HabitFields } from './habitEdits';

export type HabitTemplate = Pick<
  HabitFields,
  'name' | 'dailyTarget' | 'unit' | 'iconId' | 'colorId'
>;

export const HABIT_TEMPLATES: readonly HabitTemplate[] = [
  { name: 'Read', dailyTarget: 10, unit: 'pages', iconId: 'book', colorId: 'violet' },
  { name: 'Walk', dailyTarget: 1, unit: 'walks', iconId: 'walk', colorId: 'amber' },
  { name: 'Meditate', dailyTarget: 10, unit: 'minutes', iconId: 'leaf', colorId: 'green' },
  { name: 'Stretch', dailyTarget: 3, unit: 'times', iconId: 'body', colorId: 'pink' },
  { name: 'Work out', dailyTarget: 1, unit: 'workouts', iconId: 'barbell', colorId: 'red' },
  { name: 'Journal', dailyTarget: 1, unit: 'entries', iconId: 'pencil', colorId: 'indigo' },
  { name: 'Eat fruit', dailyTarget: 2, unit: 'servings', iconId: 'nutrition', colorId: 'olive' },
  { name: 'Study', dailyTarget: 1, unit: 'lessons', iconId: 'language', colorId: 'blue' },
];
