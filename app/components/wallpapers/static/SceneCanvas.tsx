import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { SCENE_HEIGHT, SCENE_WIDTH } from '../../../domain/wallpapers/static/svgPaths';

const SKY_LOCATIONS = [0, 0.42, 0.8] as const;

export interface SceneProps {
  variant: 'light' | 'dark';
}

interface SceneCanvasProps {
  skyColors: readonly [string, string, string];
  children: ReactNode;
}

/** Fills its parent with a sky, and scales the SVG `children` to cover it from the bottom edge. */
export function SceneCanvas({ skyColors, children }: SceneCanvasProps): ReactElement {
  return (
    <LinearGradient colors={skyColors} locations={SKY_LOCATIONS} style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        {children}
      </Svg>
    </LinearGradient>
  );
}
