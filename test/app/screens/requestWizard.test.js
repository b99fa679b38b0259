import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { getItems } from '../../helpers/apiClient';
import { createUnit } from '../../helpers/directoryFixtures';
import { fillField, pressButton, pressOption } from '../support/formActions';
import { renderSignedInApp, restartApp } from '../support/renderApp';
import {
  DESCRIPTION,
  addLibraryPhotos,
  createRequestFixture,
  openConfirmationStep,
  openDescriptionStep,
  setResidentUnits,
} from '../support/requestActions';

let fixture;

beforeEach(async () => {
  fixture = await createRequestFixture();
});

test('the emergency hint dials the emergency phone while offline', async () => {
  const device = await renderSignedInApp(fixture.resident);
  act(() => device.controls.setOnline(false));
  await pressButton('New request');

  fireEvent.press(await screen.findByRole('link', { name: /030 23125 000/ }));

  expect(device.controls.getOpenedUrls()).toEqual(['tel:03023125000']);
});

test('a description under 10 characters is refused at its field', async () => {
  await renderSignedInApp(fixture.resident);
  await openDescriptionStep();
  await fillField('Description', 'Leak       ');

  await pressButton('Continue');

  expect(
    await screen.findByText('Enter at least 10 characters.'),
  ).toBeOnTheScreen();
});

test('step 3 suggests a title without the greeting', async () => {
  await renderSignedInApp(fixture.resident);

  await openConfirmationStep('Dear Ms Weber,\nthe lift is stuck.');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(
    'The lift is stuck',
  );
});

test('a request is created with the edited title and the chosen common area', async () => {
  const { resident, property } = fixture;
  await renderSignedInApp(resident);
  await openConfirmationStep();
  await fillField('Title', 'Dark cellar');
  await pressOption(/Common area/);

  await pressButton('Send request');

  await screen.findAllByText('New');
  expect(await getItems(resident.client.get('/tickets'))).toMatchObject([
    {
      title: 'Dark cellar',
      category: 'damage',
      propertyId: property.id,
      unitId: null,
    },
  ]);
});

test('a resident with two units must choose a location', async () => {
  const { organisation, property, unit, resident } = fixture;
  const secondUnit = await createUnit(organisation, property, { label: '4.2' });
  await setResidentUnits(fixture, [unit.id, secondUnit.id]);
  await renderSignedInApp(resident);
  await openConfirmationStep();

  await pressButton('Send request');

  expect(
    await screen.findByText('Choose a unit or a common area.'),
  ).toBeOnTheScreen();
});

test('a resident with no unit is told why no request can be sent', async () => {
  await setResidentUnits(fixture, []);
  await renderSignedInApp(fixture.resident);

  await pressButton('New request');

  expect(
    await screen.findByText('No unit is linked to your account'),
  ).toBeOnTheScreen();
});

test('the hardware back button returns to the previous step with its text', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderSignedInApp(fixture.resident);
  await openConfirmationStep();
  const [, handleBackPress] = addEventListener.mock.lastCall;
  addEventListener.mockRestore();

  act(() => handleBackPress());

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue(
    DESCRIPTION,
  );
});

test('a draft keeps its step, text and photo across a restart', async () => {
  const device = await renderSignedInApp(fixture.resident);
  await openDescriptionStep();
  await fillField('Description', DESCRIPTION);
  await addLibraryPhotos(device, [device.controls.createPhoto()]);
  await screen.findByLabelText('Photo 1 of 1');

  restartApp(device);
  await pressButton('Continue your request');

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue(
    DESCRIPTION,
  );
  expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

test('a request that does not fit in storage stays in the wizard with the reason', async () => {
  const device = await renderSignedInApp(fixture.resident);
  await openConfirmationStep();
  device.controls.setStorageFull(true);

  await pressButton('Send request');

  expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
  expect(screen.getByText(DESCRIPTION)).toBeOnTheScreen();
});
