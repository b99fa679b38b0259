import { act, fireEvent, screen } from '@testing-library/react-native';
import { getItems } from '../../helpers/apiClient';
import { failRequests, restoreRequests } from '../support/failRequests';
import { pressButton } from '../support/formActions';
import { renderSignedInApp, restartApp } from '../support/renderApp';
import {
  DESCRIPTION,
  SUGGESTED_TITLE,
  addLibraryPhotos,
  completeDescriptionStep,
  createRequestFixture,
  openConfirmationStep,
  openDescriptionStep,
  setResidentUnits,
} from '../support/requestActions';

let fixture;
let device;

beforeEach(async () => {
  fixture = await createRequestFixture();
  device = await renderSignedInApp(fixture.resident);
});

async function submitRequestOffline() {
  await openConfirmationStep();
  act(() => device.controls.setOnline(false));
  await pressButton('Send request');
  await screen.findByText('Pending');
}

// The resident moves out while the request is queued, so the server refuses it.
async function submitFailingRequest() {
  await submitRequestOffline();
  await setResidentUnits(fixture, []);
  act(() => device.controls.setOnline(true));
  await screen.findByText(/for this address can no longer be sent/);
}

test('after a restart, Home says that a pending request has not been received', async () => {
  await submitRequestOffline();

  restartApp(device);

  expect(
    await screen.findByText(/has not received this yet.*030 23125 000/),
  ).toBeOnTheScreen();
});

test('a failed upload keeps its thumbnail, whose retry sends the request', async () => {
  await openDescriptionStep();
  await addLibraryPhotos(device, [device.controls.createPhoto()]);
  await screen.findByLabelText('Photo 1 of 1');
  await completeDescriptionStep();
  failRequests(/^POST \/media/, 503);
  await pressButton('Send request');
  const thumbnail = await screen.findByLabelText('Upload photo 1 again');
  restoreRequests();

  fireEvent.press(thumbnail);

  expect(await screen.findByText('Withdraw request')).toBeOnTheScreen();
});

test('the text of a failed request can be copied', async () => {
  await submitFailingRequest();

  await pressButton('Copy text');

  expect(device.controls.getClipboardText()).toBe(
    `${SUGGESTED_TITLE}\n\n${DESCRIPTION}`,
  );
});

test('retrying a failed request creates one ticket', async () => {
  await submitFailingRequest();
  await setResidentUnits(fixture, [fixture.unit.id]);

  await pressButton('Try again');

  await screen.findAllByText('New');
  expect(await getItems(fixture.resident.client.get('/tickets'))).toHaveLength(
    1,
  );
});

test('discarding a failed request returns to an empty Home', async () => {
  await submitFailingRequest();
  await pressButton('Discard');

  await pressButton('Discard request');

  expect(await screen.findByText('No tickets yet')).toBeOnTheScreen();
});
