import type { ReactElement } from 'react';
import { useWaterReminders } from '../../../hooks/habits/water/useWaterReminders';
import { Button } from '../../common/Button';

export function WaterReminderOffer(): ReactElement {
  const { enableReminders } = useWaterReminders();
  return (
    <Button
      variant="secondary"
      icon="alarm-outline"
      label="Remind me through the day"
      onPress={enableReminders}
    />
  );
}
