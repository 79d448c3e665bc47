import type { Haptics } from '../../app/services/Haptics';

export interface FakeHaptics extends Haptics {
  playedEffects: ('light' | 'success')[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: FakeHaptics['playedEffects'] = [];
  return {
    playedEffects,
    playLight: () => void playedEffects.push('light'),
    playSuccess: () => void playedEffects.push('success'),
  };
}
