import { screen } from '@testing-library/react-native';
import { getBody } from '../../helpers/apiClient';
import { createResidentFixture } from '../../helpers/directoryFixtures';
import { fillField, pressButton } from './formActions';
import { server } from './server';

export const DESCRIPTION = 'The cellar light is broken.';
export const SUGGESTED_TITLE = 'The cellar light is broken';

// An English-reading tenant of Lindenweg 4, unit 3.1, with an emergency phone.
export function createRequestFixture() {
  return createResidentFixture(server, {
    organisationFields: { emergencyPhone: '030 23125 000' },
    residentFields: { language: 'en' },
  });
}

export function setResidentUnits({ manager, resident }, unitIds) {
  return getBody(manager.client.patch(`/users/${resident.id}`, { unitIds }));
}

export async function openDescriptionStep() {
  await pressButton('New request');
  await pressButton(/Damage/);
  await screen.findByText(/^Step 2 of 3/);
}

export async function addLibraryPhotos(device, photos) {
  device.controls.setNextPhotos(photos);
  await pressButton('Add photos');
  await pressButton(/Choose from your photos/);
}

export async function completeDescriptionStep(description = DESCRIPTION) {
  await fillField('Description', description);
  await pressButton('Continue');
  await screen.findByText(/^Step 3 of 3/);
}

export async function openConfirmationStep(description) {
  await openDescriptionStep();
  await completeDescriptionStep(description);
}
