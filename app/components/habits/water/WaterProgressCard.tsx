import { type ReactElement, useState } from 'react';
import { formatSingleUnit } from '../../../domain/habits/habitUnits';
import { formatVolume, formatVolumeProgress } from '../../../domain/habits/volume';
import { useChangeHabitDay } from '../../../hooks/habits/useChangeHabitDay';
import { useLocale } from '../../../hooks/useLocale';
import { DailyProgressCard, type ProgressCardProps } from '../detail/DailyProgressCard';
import { OtherAmountSheet } from './OtherAmountSheet';
import { WaterGlass } from './WaterGlass';

export function WaterProgressCard(props: ProgressCardProps): ReactElement {
  const { habit, color } = props;
  const { todayDay, targetAmount } = props.detail;
  const { volumeUnit, formatNumber } = useLocale();
  const changeHabitDay = useChangeHabitDay();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unitVolumeText = formatVolume(todayDay.amountPerUnit, volumeUnit, formatNumber);

  function logVolume(volumeMl: number): void {
    setIsSheetOpen(false);
    void changeHabitDay(habit, { type: 'addAmount', amount: volumeMl });
  }

  return (
    <>
      <DailyProgressCard
        {...props}
        illustration={<WaterGlass day={todayDay} colorId={habit.colorId} />}
        volumeText={formatVolumeProgress(todayDay.amount, targetAmount, volumeUnit, formatNumber)}
        logButton={{ label: `Add ${formatSingleUnit(habit.unit)} · ${unitVolumeText}` }}
        secondaryAction={{
          icon: 'water-outline',
          label: 'Other amount',
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && (
        <OtherAmountSheet
          color={color}
          onSubmit={logVolume}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
