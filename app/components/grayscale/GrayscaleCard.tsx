import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { describeWeeklyWindow } from '../../domain/grayscale/grayscaleText';
import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/runtimeContext';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { GrayscaleScheduleSheet } from './GrayscaleScheduleSheet';
import { GrayscaleSetupSheet } from './GrayscaleSetupSheet';
import { GrayscaleToggle } from './GrayscaleToggle';

export function GrayscaleCard(): ReactElement {
  const { grayscale } = useRuntime().stores;
  const navigation = useAppNavigation();
  const locale = useLocale();
  const { data: schedule, status } = useStore(grayscale);
  const { isGranted } = usePermission('grayscale');
  const [openSheet, setOpenSheet] = useState<'setup' | 'schedule' | null>(null);
  const isLoaded = status === 'ready';

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function openGuide(): void {
    closeSheet();
    navigation.navigate('GuideTopic', { topicId: 'grayscale' });
  }

  return (
    <>
      <ListCard>
        {!isGranted && (
          <ListRow
            hasChevron
            icon="key-outline"
            colorRole="accent"
            title="Set up grayscale"
            subtitle="Tarn needs your permission first"
            onPress={() => setOpenSheet('setup')}
          />
        )}
        {/* The key discards an earlier refusal once the permission changes. */}
        <GrayscaleToggle
          key={String(isGranted)}
          isGranted={isGranted}
          isDisabled={!isLoaded}
          onOpenGuide={openGuide}
        />
        <SwitchRow
          icon="moon-outline"
          title="Schedule"
          subtitle={
            schedule.enabled && !isGranted
              ? 'Paused until grayscale is set up'
              : describeWeeklyWindow(schedule, locale)
          }
          isOn={schedule.enabled}
          isDisabled={!isLoaded}
          onChange={(isOn) =>
            isOn ? grayscale.enableSchedule(schedule) : grayscale.disableSchedule()
          }
        />
        {schedule.enabled && (
          <ListRow
            hasChevron
            icon="time-outline"
            title="Edit schedule"
            onPress={() => setOpenSheet('schedule')}
          />
        )}
      </ListCard>
      {openSheet === 'setup' && (
        <GrayscaleSetupSheet onOpenGuide={openGuide} onClose={closeSheet} />
      )}
      {openSheet === 'schedule' && (
        <GrayscaleScheduleSheet
          initialWindow={schedule}
          onSave={grayscale.enableSchedule}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
