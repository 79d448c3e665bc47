import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StaticWallpaperId } from '../../../domain/wallpapers/wallpaperSettings';
import { useTheme } from '../../../theme/theme';
import { CoastScene } from './CoastScene';
import { ContoursScene } from './ContoursScene';
import { DunesScene } from './DunesScene';
import { GinkgoScene } from './GinkgoScene';
import { LakeScene } from './LakeScene';
import { PinesScene } from './PinesScene';
import { SilkScene } from './SilkScene';

/** A scene generates its paths as it renders, so a new accent or font must not re-render it. */
const SCENES = {
  lake: memo(LakeScene),
  dunes: memo(DunesScene),
  pines: memo(PinesScene),
  coast: memo(CoastScene),
  ginkgo: memo(GinkgoScene),
  contours: memo(ContoursScene),
  silk: memo(SilkScene),
};

export function StaticWallpaper({ id }: { id: StaticWallpaperId }): ReactElement {
  const { colors, isDark } = useTheme();
  if (id === 'plain') {
    return <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]} />;
  }
  const Scene = SCENES[id];
  return <Scene variant={isDark ? 'dark' : 'light'} />;
}
