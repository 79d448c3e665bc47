import { type ReactElement, useId } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

/** An eased falloff, since a linear one shows its outer edge as a ring. */
const STOP_OPACITIES = [0.9, 0.62, 0.3, 0.09, 0];

interface GlowProps {
  x: number;
  y: number;
  radius: number;
  color: string;
}

export function Glow({ x, y, radius, color }: GlowProps): ReactElement {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          {STOP_OPACITIES.map((opacity, index) => (
            <Stop
              key={opacity}
              offset={index / (STOP_OPACITIES.length - 1)}
              stopColor={color}
              stopOpacity={opacity}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={`url(#${id})`} />
    </>
  );
}
