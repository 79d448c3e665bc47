import type { ReactElement } from 'react';
import {
  BREAK_MINUTES_RANGE,
  CYCLE_COUNT_RANGE,
  WORK_MINUTES_RANGE,
} from '../../domain/focus/focusConfig';
import type { DurationsForm } from '../../hooks/focus/useDurationsForm';
import { ListCard } from '../common/ListCard';
import { Stepper } from '../common/Stepper';
import { PresetPicker } from './PresetPicker';

const LARGE_STEP_MINUTES = 5;

/** Renders the presets and the fields, as siblings that take the parent's `gap`. */
export function DurationFields({ form }: { form: DurationsForm }): ReactElement {
  return (
    <>
      <PresetPicker onSelect={form.applyPreset} />
      <ListCard>
        <Stepper
          {...form.getFieldProps('workMin')}
          label="Work"
          subtitle="Minutes"
          range={WORK_MINUTES_RANGE}
          step={LARGE_STEP_MINUTES}
        />
        <Stepper
          {...form.getFieldProps('breakMin')}
          label="Break"
          subtitle="Minutes"
          range={BREAK_MINUTES_RANGE}
        />
        <Stepper
          {...form.getFieldProps('longBreakMin')}
          label="Long break"
          subtitle="Minutes"
          range={BREAK_MINUTES_RANGE}
          step={LARGE_STEP_MINUTES}
        />
        <Stepper
          {...form.getFieldProps('cyclesBeforeLong')}
          label="Rounds"
          subtitle="Before a long break"
          range={CYCLE_COUNT_RANGE}
        />
      </ListCard>
    </>
  );
}
