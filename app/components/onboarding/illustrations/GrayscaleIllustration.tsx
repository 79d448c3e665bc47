import { type ReactElement, useId } from 'react';
import { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';
import { useLocale } from '../../../hooks/useLocale';
import { useTheme } from '../../../theme/theme';
import { LakeArtwork } from './LakeArtwork';
import { SvgCard, SvgLabel } from './primitives';

const LEFT_HALF_PATH = 'M182 36H56a10 10 0 0 0-10 10V206a10 10 0 0 0 10 10H182Z';
const RIGHT_HALF_PATH = 'M182 36H308a10 10 0 0 1 10 10V206a10 10 0 0 1-10 10H182Z';

function SceneHalf({ isGrayscale }: { isGrayscale: boolean }): ReactElement {
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={isGrayscale ? RIGHT_HALF_PATH : LEFT_HALF_PATH} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <G transform="translate(46 -30) scale(0.68)">
          <LakeArtwork isGrayscale={isGrayscale} />
        </G>
      </G>
    </>
  );
}

export function GrayscaleIllustration(): ReactElement {
  const { colors } = useTheme();
  const { formatTime } = useLocale();
  return (
    <>
      <SvgCard x={40} y={30} width={284} height={192} />
      <SceneHalf isGrayscale={false} />
      <SceneHalf isGrayscale />
      <Path d="M182 36V216" stroke={colors.card} strokeWidth={3} />
      <Circle cx={182} cy={126} r={17} fill={colors.card} />
      <Circle cx={182} cy={126} r={9} fill="none" stroke={colors.text} strokeWidth={1.8} />
      <Path d="M182 117a9 9 0 0 1 0 18Z" fill={colors.text} />
      <SvgCard x={102} y={204} width={160} height={34} radius={17} />
      <SvgLabel x={182} y={225} textAnchor="middle">
        {`${formatTime('22:00')} – ${formatTime('07:00')}`}
      </SvgLabel>
    </>
  );
}
