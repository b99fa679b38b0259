import { act, fireEvent, screen } from '@testing-library/react-native';
import { getItems } from '../../helpers/apiClient';
import { getTicket } from '../../helpers/ticketFixtures';
import { fillField, pressButton, pressOption } from '../support/formActions';
import { restartApp } from '../support/renderApp';
import { addLibraryPhotos } from '../support/requestActions';
import {
  chooseNativeOption,
  chooseOption,
  createManagerFixture,
  expectTicketTitles,
  openTicketList,
} from './support/managerActions';

const DESCRIPTION = 'The cellar light is broken.';

let fixture;
let device;

beforeEach(async () => {
  fixture = await createManagerFixture();
  device = await openTicketList(fixture.manager);
  await screen.findByText('No tickets yet');
  fireEvent.press(screen.getByText('New ticket'));
  await chooseNativeOption(/^Category/, 'Damage');
  await fillField('Description', DESCRIPTION);
});

async function getCreatedTicket() {
  await screen.findByText('Ticket #1');
  const [{ id }] = await getItems(fixture.manager.client.get('/tickets'));
  return getTicket(fixture.manager, id);
}

test('a ticket for a resident has their unit and its photo', async () => {
  await chooseOption(/^Resident/, /Giulia Rossi/);
  await addLibraryPhotos(device, [device.controls.createPhoto()]);
  await screen.findByLabelText('Photo 1 of 1');

  await pressButton('Create ticket');

  expect(await getCreatedTicket()).toMatchObject({
    reporterId: fixture.resident.id,
    unitId: fixture.unit.id,
    originalText: DESCRIPTION,
    photoKeys: [expect.any(String)],
  });
});

test('a ticket for a property omits a resident who was chosen before', async () => {
  await chooseOption(/^Resident/, /Giulia Rossi/);
  await pressOption('A property only');
  await chooseOption(/^Property/, /Lindenweg 4/);

  await pressButton('Create ticket');

  expect(await getCreatedTicket()).toMatchObject({
    propertyId: fixture.property.id,
    reporterId: null,
    unitId: null,
  });
});

test('a missing resident is reported and the text is kept', async () => {
  await pressButton('Create ticket');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue(DESCRIPTION);
});

test('the draft survives a restart', async () => {
  await chooseOption(/^Resident/, /Giulia Rossi/);
  await screen.findByLabelText('Resident, Giulia Rossi');

  restartApp(device);
  await pressButton('New ticket');

  expect(await screen.findByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
  expect(screen.getByLabelText('Resident, Giulia Rossi')).toBeOnTheScreen();
});

test('a ticket created offline is listed as pending until the network returns', async () => {
  await chooseOption(/^Resident/, /Giulia Rossi/);
  act(() => device.controls.setOnline(false));
  await pressButton('Create ticket');
  await pressButton('Back');
  await screen.findByText('Pending');

  act(() => device.controls.setOnline(true));

  await expectTicketTitles(['The cellar light is broken']);
  expect(screen.queryByText('Pending')).not.toBeOnTheScreen();
});
