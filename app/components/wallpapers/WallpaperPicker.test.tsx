import { render, screen } from '@testing-library/react-native';
import { pressButton, pressControl, runAndSettle } from '../../../test/support/renderApp';
import { createTestDevice, startRuntime } from '../../../test/support/testDevice';
import { RuntimeContext } from '../../runtime/runtimeContext';
import { WallpaperPicker } from './WallpaperPicker';

const BEACH_PHOTO = { uri: 'file:///beach', dominantColor: '#336699', averageColor: '#8899AA' };
const FOREST_PHOTO = { ...BEACH_PHOTO, uri: 'file:///forest' };

async function renderPicker(device = createTestDevice()) {
  const runtime = await startRuntime(device);
  render(
    <RuntimeContext value={runtime}>
      <WallpaperPicker />
    </RuntimeContext>,
  );
  await runAndSettle();
  return { device, runtime };
}

async function choosePhoto(device, showSystemPicker) {
  device.wallpaperPhotos.showSystemPicker = showSystemPicker;
  await pressButton(/^(Choose a|Change) photo$/);
}

async function renderPickerWithPhoto() {
  const { device, runtime } = await renderPicker();
  await choosePhoto(device, async () => BEACH_PHOTO);
  return { device, runtime };
}

async function restartPicker(device) {
  screen.unmount();
  await renderPicker(device);
}

function getSelectedTile() {
  return screen.getByRole('radio', { checked: true });
}

function listStoredUris(device) {
  return [...device.wallpaperPhotos.urisByFileName.values()];
}

describe('built-in wallpapers', () => {
  it.each(['Dunes', 'Aurora'])('keeps %s selected after a restart', async (name) => {
    const { device } = await renderPicker();
    await pressControl('radio', name);

    await restartPicker(device);

    expect(getSelectedTile()).toHaveAccessibleName(name);
  });
});

describe('the photo', () => {
  it('is selected once it is chosen', async () => {
    await renderPickerWithPhoto();

    expect(getSelectedTile()).toHaveAccessibleName('Photo');
  });

  it('can be selected again after another wallpaper', async () => {
    await renderPickerWithPhoto();
    await pressControl('radio', 'Pines');

    await pressControl('radio', 'Photo');

    expect(getSelectedTile()).toHaveAccessibleName('Photo');
  });

  it('keeps its dimming after a restart', async () => {
    const { device } = await renderPickerWithPhoto();
    await pressControl('tab', '30%');

    await restartPicker(device);

    expect(screen.getByRole('tab', { name: '30%' })).toBeSelected();
  });

  it('replaces the previous copy', async () => {
    const { device } = await renderPickerWithPhoto();

    await choosePhoto(device, async () => FOREST_PHOTO);

    expect(listStoredUris(device)).toEqual(['file:///forest']);
  });

  it('keeps the previous copy if the new choice cannot be stored', async () => {
    const { device } = await renderPickerWithPhoto();
    device.keyValueStorage.setDiskFull(true);

    await choosePhoto(device, async () => FOREST_PHOTO);

    expect(listStoredUris(device)).toEqual(['file:///beach', 'file:///forest']);
  });

  it('changes nothing when the system picker is canceled', async () => {
    const { device } = await renderPickerWithPhoto();
    await pressControl('radio', 'Pines');

    await choosePhoto(device, async () => null);

    expect(getSelectedTile()).toHaveAccessibleName('Pines');
    expect(listStoredUris(device)).toEqual(['file:///beach']);
  });

  it('reports a failure and allows another try', async () => {
    const { device, runtime } = await renderPicker();

    await choosePhoto(device, () => Promise.reject(new Error('ENOSPC')));

    expect(runtime.stores.snackbar.getState().message).toEqual({
      text: 'That photo could not be used. Try another one.',
    });
    expect(screen.getByRole('button', { name: 'Choose a photo' })).toBeEnabled();
  });

  it('falls back to the lake when its file is missing', async () => {
    const { device } = await renderPickerWithPhoto();
    await device.wallpaperPhotos.deleteAllPhotos();

    await restartPicker(device);

    expect(getSelectedTile()).toHaveAccessibleName('Lake');
  });
});
