import { MAX_PHOTO_BYTES } from '@domelda/domain';
import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../fakes/fakeDevice';
import { pressButton } from '../support/formActions';
import { renderSignedInApp } from '../support/renderApp';
import {
  addLibraryPhotos,
  createRequestFixture,
  openDescriptionStep,
} from '../support/requestActions';

async function renderPhotoField(deviceOptions) {
  const { resident } = await createRequestFixture();
  const device = createFakeDevice(deviceOptions);
  await renderSignedInApp(resident, { device });
  await openDescriptionStep();
  return device;
}

function createPhotos(device, count) {
  return Array.from({ length: count }, () => device.controls.createPhoto());
}

async function openCamera() {
  await pressButton('Add photos');
  await pressButton(/Take a photo/);
}

test('after a retake, the camera adds one photo', async () => {
  await renderPhotoField();
  await openCamera();
  await pressButton('Take the photo');
  await pressButton('Retake');
  await pressButton('Take the photo');

  await pressButton('Use photo');

  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

test('a device without a camera says so', async () => {
  await renderPhotoField({ hasCamera: false });

  await openCamera();

  expect(await screen.findByText(/camera is not available/)).toBeOnTheScreen();
});

test('a blocked camera permission shows a link to the settings', async () => {
  const device = await renderPhotoField();
  device.controls.setPermission('camera', 'blocked');
  await openCamera();

  await pressButton('Open settings');

  expect(device.controls.getSettingsOpenCount()).toBe(1);
});

test('a denied photo library shows its hint', async () => {
  const device = await renderPhotoField();
  const error = Object.assign(new Error('Permission denied'), {
    code: 'permission_denied',
  });

  await addLibraryPhotos(device, error);

  expect(
    await screen.findByText(/not allowed to open your photos/),
  ).toBeOnTheScreen();
});

test('a draft takes at most 5 photos', async () => {
  const device = await renderPhotoField();

  await addLibraryPhotos(device, createPhotos(device, 6));

  expect(await screen.findByLabelText('Photo 5 of 5')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
});

test('a photo over 5 MB after compression is refused, and the next is added', async () => {
  const device = await renderPhotoField();
  jest
    .spyOn(device.photos, 'compressPhoto')
    .mockResolvedValueOnce(
      device.controls.createPhoto({ sizeBytes: MAX_PHOTO_BYTES + 1 }),
    );

  await addLibraryPhotos(device, createPhotos(device, 2));

  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
});

test('full storage is reported when a photo is added', async () => {
  const device = await renderPhotoField();
  device.controls.setStorageFull(true);

  await addLibraryPhotos(device, createPhotos(device, 1));

  expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
});

test('a photo can be removed from the draft', async () => {
  const device = await renderPhotoField();
  await addLibraryPhotos(device, createPhotos(device, 2));

  await pressButton('Remove photo 2');

  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});
