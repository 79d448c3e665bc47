import { type ReactElement, useState } from 'react';
import {
  createSpreadDraft,
  SPREAD_COUNT_RANGE,
  validateSpreadDraft,
} from '../../../domain/habits/reminderTimes';
import type { TimeOfDay } from '../../../domain/time/timeOfDay';
import { AppText } from '../../common/AppText';
import { ButtonRow } from '../../common/ButtonRow';
import { ListCard } from '../../common/ListCard';
import { Sheet } from '../../common/Sheet';
import { Stepper } from '../../common/Stepper';
import { TimeRow } from '../../common/TimeRow';
import { ReminderPreview } from './ReminderPreview';

interface ReminderSpreadSheetProps {
  currentTimes: TimeOfDay[];
  onConfirm(times: TimeOfDay[]): void;
  onClose(): void;
}

export function ReminderSpreadSheet({
  currentTimes,
  onConfirm,
  onClose,
}: ReminderSpreadSheetProps): ReactElement {
  const [draft, setDraft] = useState(() => createSpreadDraft(currentTimes));
  const { times, errors } = validateSpreadDraft(draft);
  return (
    <Sheet title="Spread over the day" onClose={onClose}>
      <ListCard>
        <TimeRow
          title="First time"
          time={draft.firstTime}
          onChange={(firstTime) => setDraft({ ...draft, firstTime })}
        />
        <TimeRow
          title="Last time"
          time={draft.lastTime}
          error={errors.lastTime}
          onChange={(lastTime) => setDraft({ ...draft, lastTime })}
        />
        <Stepper
          label="How many"
          text={draft.count}
          range={SPREAD_COUNT_RANGE}
          error={errors.count}
          onChangeText={(count) => setDraft({ ...draft, count })}
        />
      </ListCard>
      {times.length > 0 && <ReminderPreview times={times} />}
      {currentTimes.length > 0 && (
        <AppText variant="small" colorRole="secondaryText">
          These replace the reminders you have now.
        </AppText>
      )}
      <ButtonRow
        secondary={{ label: 'Cancel', onPress: onClose }}
        primary={{
          label: 'Use these times',
          isDisabled: times.length === 0,
          onPress: () => onConfirm(times),
        }}
      />
    </Sheet>
  );
}
