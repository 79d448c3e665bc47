import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { createStarsPath } from '../../../domain/wallpapers/static/scatterPaths';
import { STAR_COLOR } from '../../../theme/wallpapers/static/landscapeColors';

/** Even the largest stay small and dim, so that one beside text does not read as punctuation. */
const STAR_LAYERS = [
  { count: 150, diameter: 0.8, opacity: 0.34 },
  { count: 56, diameter: 1.3, opacity: 0.4 },
  { count: 14, diameter: 1.9, opacity: 0.42 },
];

export function Stars({ seed }: { seed: number }): ReactElement {
  return (
    <G fill="none" stroke={STAR_COLOR} strokeLinecap="round">
      {STAR_LAYERS.map(({ count, diameter, opacity }) => (
        <Path
          key={count}
          d={createStarsPath(count, seed + count)}
          strokeWidth={diameter}
          strokeOpacity={opacity}
        />
      ))}
    </G>
  );
}
