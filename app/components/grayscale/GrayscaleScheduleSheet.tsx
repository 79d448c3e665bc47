import { type ReactElement, useState } from 'react';
import { validateWeeklyWindow, type WeeklyWindow } from '../../domain/grayscale/grayscaleSchedule';
import { AppText } from '../common/AppText';
import { ButtonRow } from '../common/ButtonRow';
import { ListCard } from '../common/ListCard';
import { PermissionNotice } from '../common/PermissionNotice';
import { SectionTitle } from '../common/SectionTitle';
import { Sheet } from '../common/Sheet';
import { TimeRow } from '../common/TimeRow';
import { WeekdayPicker } from '../common/WeekdayPicker';

interface GrayscaleScheduleSheetProps {
  initialWindow: WeeklyWindow;
  onSave(weeklyWindow: WeeklyWindow): void;
  onClose(): void;
}

export function GrayscaleScheduleSheet({
  initialWindow,
  onSave,
  onClose,
}: GrayscaleScheduleSheetProps): ReactElement {
  const [draft, setDraft] = useState(initialWindow);
  const { isValid, errors } = validateWeeklyWindow(draft);

  function saveDraft(): void {
    onSave(draft);
    onClose();
  }

  return (
    <Sheet title="Grayscale schedule" onClose={onClose}>
      <ListCard>
        <TimeRow
          title="Start"
          time={draft.start}
          onChange={(start) => setDraft({ ...draft, start })}
        />
        <TimeRow
          title="End"
          time={draft.end}
          error={errors.end}
          onChange={(end) => setDraft({ ...draft, end })}
        />
      </ListCard>
      <SectionTitle title="Days" />
      <WeekdayPicker
        weekdays={draft.days}
        error={errors.days}
        onChange={(days) => setDraft({ ...draft, days })}
      />
      <AppText variant="small" colorRole="secondaryText">
        {draft.end < draft.start
          ? 'Starts on each chosen day and ends the day after.'
          : 'Starts and ends on each chosen day.'}
      </AppText>
      <PermissionNotice
        permissionId="exactAlarms"
        message="Exact alarms are off, so grayscale may start and end late."
      />
      <ButtonRow
        secondary={{ label: 'Cancel', onPress: onClose }}
        primary={{ label: 'Save', isDisabled: !isValid, onPress: saveDraft }}
      />
    </Sheet>
  );
}
