import { type ReactElement, useMemo } from 'react';
import { listHistoryDates } from '../../domain/backup/historyDates';
import { getLocalDate } from '../../domain/time/calendar';
import { getLocalTime } from '../../domain/time/timeOfDay';
import { useLocale } from '../../hooks/useLocale';
import type { Backup, BackupData } from '../../storage/backupFormat';
import { AppText } from '../common/AppText';
import { ButtonRow } from '../common/ButtonRow';
import type { IconName } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

interface RestoreSheetProps {
  backup: Backup;
  onConfirm(backup: Backup): void;
  onCancel(): void;
}

function listContents(data: BackupData): { icon: IconName; title: string; count: number }[] {
  return [
    { icon: 'leaf-outline', title: 'Habits', count: data.habits.length },
    {
      icon: 'calendar-outline',
      title: 'Days of history',
      count: listHistoryDates(data.habitLogs).length,
    },
    { icon: 'checkmark-circle-outline', title: 'Tasks', count: data.tasks.length },
    { icon: 'star-outline', title: 'Favorite apps', count: data.favoriteApps.length },
  ];
}

export function RestoreSheet({ backup, onConfirm, onCancel }: RestoreSheetProps): ReactElement {
  const { formatDate, formatNumber, formatTime } = useLocale();
  const contents = useMemo(() => listContents(backup.data), [backup]);
  const createdAtMs = Date.parse(backup.createdAt);
  const dateText = formatDate(getLocalDate(createdAtMs), 'monthDayYear');

  return (
    <Sheet
      title="Restore this backup?"
      subtitle={`Saved ${dateText} at ${formatTime(getLocalTime(createdAtMs))}`}
      onClose={onCancel}
    >
      <ListCard>
        {contents.map(({ icon, title, count }) => (
          <ListRow
            key={title}
            icon={icon}
            title={title}
            trailing={<AppText variant="bodyStrong">{formatNumber(count)}</AppText>}
          />
        ))}
      </ListCard>
      <AppText variant="small" colorRole="secondaryText">
        It also holds your settings and app lists. It replaces everything in Tarn on this phone, and
        that cannot be undone.
      </AppText>
      <ButtonRow
        secondary={{ label: 'Cancel', onPress: onCancel }}
        primary={{ label: 'Replace my data', onPress: () => onConfirm(backup) }}
      />
    </Sheet>
  );
}
