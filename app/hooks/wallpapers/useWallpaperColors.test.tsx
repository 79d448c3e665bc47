import { act, renderHook } from '@testing-library/react-native';
import { createTestDevice, startRuntime } from '../../../test/support/testDevice';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/time/timeOfDay';
import { RuntimeContext } from '../../runtime/runtimeContext';
import { LIGHT_PALETTE } from '../../theme/palettes';
import { useWallpaperColors } from './useWallpaperColors';

const DAY_AND_NIGHT = { kind: 'animated', id: 'dayAndNight' };

async function renderWallpaperColors(wallpaper) {
  const device = createTestDevice();
  const runtime = await startRuntime(device);
  runtime.stores.settings.changeSettings({ wallpaper });
  const hookSpy = jest.fn(useWallpaperColors);
  const hook = renderHook(hookSpy, {
    initialProps: LIGHT_PALETTE,
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  return { ...hook, device, hookSpy };
}

describe('useWallpaperColors', () => {
  it.each([{ kind: 'static', id: 'lake' }, DAY_AND_NIGHT])(
    'does not re-render for a new minute with $id',
    async (wallpaper) => {
      const { device, hookSpy } = await renderWallpaperColors(wallpaper);

      await act(async () => device.clock.advance(MS_PER_MINUTE));

      expect(hookSpy).toHaveBeenCalledTimes(1);
    },
  );

  it('returns the same object for an equal palette', async () => {
    const { result, rerender } = await renderWallpaperColors({ kind: 'static', id: 'plain' });
    const initialColors = result.current;

    rerender({ ...LIGHT_PALETTE });

    expect(result.current).toBe(initialColors);
  });

  it('changes the colors of day and night after sunset', async () => {
    const { device, result } = await renderWallpaperColors(DAY_AND_NIGHT);
    const dayColors = result.current;

    await act(async () => device.clock.advance(8 * MS_PER_HOUR));

    expect(result.current).not.toEqual(dayColors);
  });
});
