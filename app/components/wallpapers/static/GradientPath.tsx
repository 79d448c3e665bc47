import { type ReactElement, useId } from 'react';
import {
  Defs,
  LinearGradient,
  type LinearGradientProps,
  Path,
  type PathProps,
  Stop,
} from 'react-native-svg';

type GradientAxis = Pick<LinearGradientProps, 'x1' | 'y1' | 'x2' | 'y2' | 'gradientUnits'>;

interface GradientProps {
  colors: readonly [start: string, end: string];
  endOpacity?: number;
  /** The default runs from the top of the shape to its bottom. */
  axis?: GradientAxis;
}

export function GradientDefinition({
  id,
  colors,
  endOpacity = 1,
  axis,
}: GradientProps & { id: string }): ReactElement {
  return (
    <Defs>
      <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1} {...axis}>
        <Stop offset={0} stopColor={colors[0]} />
        <Stop offset={1} stopColor={colors[1]} stopOpacity={endOpacity} />
      </LinearGradient>
    </Defs>
  );
}

export function GradientPath({
  colors,
  endOpacity,
  axis,
  ...pathProps
}: GradientProps & PathProps): ReactElement {
  const id = useId();
  return (
    <>
      <GradientDefinition id={id} colors={colors} endOpacity={endOpacity} axis={axis} />
      <Path {...pathProps} fill={`url(#${id})`} />
    </>
  );
}
