import { type ReactElement, useId } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import type { HabitColorId } from '../../../domain/habits/habit';
import { getDayProgress, type HabitDay } from '../../../domain/habits/habitDay';
import { useWaveAnimation } from '../../../hooks/habits/water/useWaveAnimation';
import { useAnimatedProgress } from '../../../hooks/useAnimatedProgress';
import { useTheme } from '../../../theme/theme';
import { getWaterGlassColors } from '../../../theme/waterGlassColors';
import {
  buildWaterPath,
  GLASS_HEIGHT,
  GLASS_HIGHLIGHT_PATH,
  GLASS_INNER_PATH,
  GLASS_OUTER_PATH,
  GLASS_WIDTH,
} from './glassGeometry';

const BACK_WAVE_AMPLITUDE_RATIO = 1.7;
const BACK_WAVE_PHASE_OFFSET = 2.6;
/** A bubble is drawn from `minLevel`, at which the water covers it. */
const BUBBLES = [
  { minLevel: 0.25, cx: 72, cy: 146, r: 2 },
  { minLevel: 0.35, cx: 84, cy: 126, r: 2.5 },
  { minLevel: 0.5, cx: 75, cy: 105, r: 4 },
  { minLevel: 0.8, cx: 88, cy: 62, r: 3 },
];

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface WaterGlassProps {
  day: HabitDay;
  colorId: HabitColorId;
}

export function WaterGlass({ day, colorId }: WaterGlassProps): ReactElement {
  const colors = getWaterGlassColors(colorId, useTheme());
  const clipId = useId();
  const gradientId = useId();
  const level = getDayProgress(day);
  const animatedLevel = useAnimatedProgress(level);
  const { amplitude, phase } = useWaveAnimation(day.amount);

  const frontWaveProps = useAnimatedProps(() => ({
    d: buildWaterPath(animatedLevel.get(), amplitude.get(), phase.get()),
  }));
  const backWaveProps = useAnimatedProps(() => ({
    d: buildWaterPath(
      animatedLevel.get(),
      amplitude.get() * BACK_WAVE_AMPLITUDE_RATIO,
      BACK_WAVE_PHASE_OFFSET - phase.get(),
    ),
  }));

  return (
    <Svg aria-hidden width={GLASS_WIDTH} height={GLASS_HEIGHT}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={GLASS_INNER_PATH} />
        </ClipPath>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.waterTop} />
          <Stop offset={1} stopColor={colors.waterBottom} />
        </LinearGradient>
      </Defs>
      <Path
        d={GLASS_OUTER_PATH}
        fill={colors.glassFill}
        stroke={colors.glassOutline}
        strokeWidth={2}
      />
      <Path d={GLASS_INNER_PATH} fill={colors.glassFill} />
      <G clipPath={`url(#${clipId})`}>
        <AnimatedPath animatedProps={backWaveProps} fill={colors.backWave} />
        <AnimatedPath animatedProps={frontWaveProps} fill={`url(#${gradientId})`} />
      </G>
      {BUBBLES.map(
        ({ minLevel, ...circle }) =>
          level >= minLevel && <Circle key={minLevel} {...circle} fill={colors.highlight} />,
      )}
      <Path
        d={GLASS_HIGHLIGHT_PATH}
        stroke={colors.highlight}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
