import type { GuideTopic } from '../guideContent';

export const BACKUP_TOPIC: GuideTopic = {
  title: 'Backup and restore',
  summary: 'Keep a copy, or move to a new phone.',
  featureLink: { label: 'Open Settings', routeName: 'Settings' },
  blocks: [
    {
      kind: 'paragraph',
      text: 'Tarn is left out of Android’s cloud backup, so a file is how your data moves.',
    },
    {
      kind: 'steps',
      items: [
        'In Settings, tap Back up and choose a folder. The file’s name starts with “tarn-backup”.',
        'Copy the file to your new phone.',
        'There, open Settings in Tarn, tap Restore and choose the file.',
      ],
    },
    {
      kind: 'paragraph',
      text: 'Tarn shows what the file holds and asks before it replaces your data. If the file is damaged, nothing changes.',
    },
    {
      kind: 'paragraph',
      text: 'A backup holds everything except a running focus session and your wallpaper photo. Permissions belong to the phone, so grant them again on the new one.',
    },
    { kind: 'subheading', text: 'The safety copy' },
    {
      kind: 'paragraph',
      text: 'Tarn also keeps a daily copy on this phone, and offers it if your data ever goes missing. Uninstalling Tarn or clearing its storage deletes that copy too.',
    },
  ],
};
