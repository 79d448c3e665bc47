import { CLOCK_TOPIC } from './appearance/clockTopic';
import { THEMES_TOPIC } from './appearance/themesTopic';
import { WALLPAPERS_TOPIC } from './appearance/wallpapersTopic';
import { BACKUP_TOPIC } from './data/backupTopic';
import { EXPORT_TOPIC } from './data/exportTopic';
import { LEAVING_TOPIC } from './data/leavingTopic';
import { PERMISSIONS_TOPIC } from './data/permissionsTopic';
import { PRIVACY_TOPIC } from './data/privacyTopic';
import { RESET_TOPIC } from './data/resetTopic';
import { ACCESSIBILITY_TOPIC } from './focus/accessibilityTopic';
import { APP_BLOCKING_TOPIC } from './focus/appBlockingTopic';
import { FOCUS_TIMER_TOPIC } from './focus/focusTimerTopic';
import { TASKS_TOPIC } from './focus/tasksTopic';
import { HABITS_TOPIC } from './habits/habitsTopic';
import { LATE_REMINDERS_TOPIC } from './habits/lateRemindersTopic';
import { REMINDERS_TOPIC } from './habits/remindersTopic';
import { STREAKS_TOPIC } from './habits/streaksTopic';
import { WATER_TOPIC } from './habits/waterTopic';
import { APP_DRAWER_TOPIC } from './home/appDrawerTopic';
import { BELL_TOPIC } from './home/bellTopic';
import { FAVORITES_TOPIC } from './home/favoritesTopic';
import { HIDDEN_APPS_TOPIC } from './home/hiddenAppsTopic';
import { HOME_SCREEN_TOPIC } from './home/homeScreenTopic';
import { WIDGETS_TOPIC } from './home/widgetsTopic';
import { GRAYSCALE_TOPIC } from './wellbeing/grayscaleTopic';
import { SCREEN_TIME_TOPIC } from './wellbeing/screenTimeTopic';

export const GUIDE_TOPICS = {
  homeScreen: HOME_SCREEN_TOPIC,
  widgets: WIDGETS_TOPIC,
  appDrawer: APP_DRAWER_TOPIC,
  favorites: FAVORITES_TOPIC,
  hiddenApps: HIDDEN_APPS_TOPIC,
  bell: BELL_TOPIC,
  habits: HABITS_TOPIC,
  water: WATER_TOPIC,
  streaks: STREAKS_TOPIC,
  reminders: REMINDERS_TOPIC,
  lateReminders: LATE_REMINDERS_TOPIC,
  tasks: TASKS_TOPIC,
  focusTimer: FOCUS_TIMER_TOPIC,
  appBlocking: APP_BLOCKING_TOPIC,
  accessibility: ACCESSIBILITY_TOPIC,
  screenTime: SCREEN_TIME_TOPIC,
  grayscale: GRAYSCALE_TOPIC,
  themes: THEMES_TOPIC,
  clock: CLOCK_TOPIC,
  wallpapers: WALLPAPERS_TOPIC,
  permissions: PERMISSIONS_TOPIC,
  privacy: PRIVACY_TOPIC,
  backup: BACKUP_TOPIC,
  export: EXPORT_TOPIC,
  reset: RESET_TOPIC,
  leaving: LEAVING_TOPIC,
};

export type GuideTopicId = keyof typeof GUIDE_TOPICS;

export interface GuideSection {
  title: string;
  topicIds: GuideTopicId[];
}

export const GUIDE_SECTIONS: GuideSection[] = [
  {
    title: 'Home and apps',
    topicIds: ['homeScreen', 'widgets', 'appDrawer', 'favorites', 'hiddenApps', 'bell'],
  },
  { title: 'Habits', topicIds: ['habits', 'water', 'streaks', 'reminders', 'lateReminders'] },
  { title: 'Tasks and focus', topicIds: ['tasks', 'focusTimer', 'appBlocking', 'accessibility'] },
  { title: 'Wellbeing', topicIds: ['screenTime', 'grayscale'] },
  { title: 'Make it yours', topicIds: ['themes', 'clock', 'wallpapers'] },
  {
    title: 'Your phone and your data',
    topicIds: ['permissions', 'privacy', 'backup', 'export', 'reset', 'leaving'],
  },
];
