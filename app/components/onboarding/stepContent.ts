import type { ComponentType } from 'react';
import type { PermissionId } from '../../domain/permissions/permission';
import type { Statement } from '../permissions/StatementList';
import { AlarmIllustration } from './illustrations/AlarmIllustration';
import { BlockingIllustration } from './illustrations/BlockingIllustration';
import { GrayscaleIllustration } from './illustrations/GrayscaleIllustration';
import { HomeIllustration } from './illustrations/HomeIllustration';
import { NotificationsIllustration } from './illustrations/NotificationsIllustration';
import { UsageIllustration } from './illustrations/UsageIllustration';

interface StepContent {
  /** SVG elements for an `IllustrationFrame`. */
  Illustration: ComponentType;
  title: string;
  reason: string;
  statements: Statement[];
  grantedMessage: string;
  /** Absent for accessibility, whose disclosure screen reports a failure itself. */
  failedMessage?: string;
}

export const STEP_CONTENT: Record<PermissionId, StepContent> = {
  homeRole: {
    Illustration: HomeIllustration,
    title: 'Make Tarn your home\u00a0screen',
    reason: 'As your default home app, Tarn is what you see whenever you go Home.',
    statements: [
      { icon: 'apps-outline', text: 'All your apps are one swipe away' },
      { icon: 'albums-outline', text: 'Your old home app stays installed' },
      { icon: 'swap-horizontal-outline', text: 'Switch back at any time' },
    ],
    grantedMessage: 'Tarn is your home app.',
    failedMessage: 'Tarn is not your home app yet. Tap Grant, then choose Tarn.',
  },
  notifications: {
    Illustration: NotificationsIllustration,
    title: 'Hear only what you asked for',
    reason: 'Notifications bring your habit reminders and tell you when work or a break ends.',
    statements: [
      { icon: 'time-outline', text: 'Only at the times you choose' },
      { icon: 'add-circle-outline', text: 'Log a habit right from its reminder' },
      { icon: 'notifications-off-outline', text: 'Silent once you reach your target' },
    ],
    grantedMessage: 'Notifications are on.',
    failedMessage: 'Notifications are still off, so reminders will not appear.',
  },
  exactAlarms: {
    Illustration: AlarmIllustration,
    title: 'Be reminded right\u00a0on\u00a0time',
    reason: 'Without exact alarms, Android may hold a reminder back to save battery.',
    statements: [
      { icon: 'alarm-outline', text: 'Reminders arrive on the minute' },
      { icon: 'moon-outline', text: 'Timers end on time, screen on or off' },
      { icon: 'settings-outline', text: 'Android calls it Alarms & reminders' },
    ],
    grantedMessage: 'Exact alarms are on.',
    failedMessage: 'Exact alarms are still off, so reminders may arrive late.',
  },
  usageAccess: {
    Illustration: UsageIllustration,
    title: 'See where your time\u00a0goes',
    reason: 'Usage access lets Tarn show your screen time by day, week and month.',
    statements: [
      { icon: 'eye-outline', text: 'Sees which apps were open, and when' },
      { icon: 'eye-off-outline', text: 'Never sees what you do inside them' },
      { icon: 'lock-closed-outline', text: 'Nothing leaves this phone' },
    ],
    grantedMessage: 'Usage access is on.',
    failedMessage: 'Usage access is still off.',
  },
  accessibility: {
    Illustration: BlockingIllustration,
    title: 'Block distractions while you work',
    reason: 'The accessibility service lets Tarn block the apps you choose during focus.',
    statements: [
      { icon: 'eye-outline', text: 'Sees only which app is in front' },
      { icon: 'eye-off-outline', text: 'Never reads your screen or typing' },
      { icon: 'power-outline', text: 'Turn it off at any time' },
    ],
    grantedMessage: 'The accessibility service is on.',
  },
  grayscale: {
    Illustration: GrayscaleIllustration,
    title: 'Make your phone easier to put down',
    reason: 'With your permission, Tarn can take the color out of the whole screen.',
    statements: [
      { icon: 'moon-outline', text: 'By hand or on a schedule' },
      { icon: 'settings-outline', text: 'Uses Do Not Disturb access' },
      { icon: 'volume-medium-outline', text: 'Never silences calls or alerts' },
    ],
    grantedMessage: 'Grayscale is ready. Turn it on in Wellbeing.',
    failedMessage: 'Grayscale is not allowed yet.',
  },
};
