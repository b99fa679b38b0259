import { DEFAULT_PAGE_SIZE } from '@domelda/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getBody } from '../../helpers/apiClient';
import {
  createDocument,
  generatePdf,
  uploadPdf,
  uploadPhoto,
} from '../../helpers/mediaFixtures';
import { createTicketFixture, sendMessage } from '../../helpers/ticketFixtures';
import { setAppState } from '../support/appState';
import { failRequests, restoreRequests } from '../support/failRequests';
import {
  fillField,
  pressButton,
  pressTab,
  pressText,
} from '../support/formActions';
import { restartApp } from '../support/renderApp';
import { createRequestFixture } from '../support/requestActions';
import { server } from '../support/server';
import { openPdf, openScreen } from './support/documentActions';
import { openThread } from './support/threadActions';

const TITLE = 'Règlement';

async function openListWithDocument() {
  const { manager, resident } = await createRequestFixture();
  const document = await createDocument(manager, { title: TITLE });
  const device = await openScreen(resident, 'Documents');
  await screen.findByText(TITLE);
  return { manager, document, device };
}

test('the search hides documents that do not match', async () => {
  await openListWithDocument();

  await fillField('Search documents', 'invoice');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('an opened document is marked as saved on this device', async () => {
  await openListWithDocument();

  await openPdf(TITLE);
  await pressButton('Back');

  expect(
    await screen.findByText('1 KB · saved on this device'),
  ).toBeOnTheScreen();
});

test('a copy is exported under the name of the uploaded file', async () => {
  const { device } = await openListWithDocument();
  await openPdf(TITLE);

  await pressButton('Save a copy');

  await screen.findByText('The copy has been saved.');
  expect(device.controls.getExportedFiles()).toMatchObject([
    { name: 'Hausordnung.pdf', type: 'application/pdf' },
  ]);
});

test('an image document opens as an image', async () => {
  const { manager, resident } = await createRequestFixture();
  await createDocument(manager, {
    title: 'Floor plan',
    fileKey: await uploadPhoto(manager),
  });
  await openScreen(resident, 'Documents');

  await pressText('Floor plan');

  expect(await screen.findByTestId('image-content')).toBeOnTheScreen();
});

test('a saved document beyond the first page opens after an offline restart', async () => {
  const { manager, document, device } = await openListWithDocument();
  await openPdf(TITLE);
  for (let index = 1; index <= DEFAULT_PAGE_SIZE; index++) {
    await createDocument(manager, {
      title: `Minutes ${index}`,
      fileKey: document.fileKey,
    });
  }
  await pressButton('Back');
  await screen.findByText(`Minutes ${DEFAULT_PAGE_SIZE}`);
  act(() => device.controls.setOnline(false));

  restartApp(device);
  await pressTab('Documents');
  await fillField('Search documents', 'reglement');
  const pdfView = await openPdf(TITLE);

  expect(String(device.controls.readBytes(pdfView.props.uri))).toBe(
    String(generatePdf()),
  );
});

test('an unsaved document that is opened offline loads when the network returns', async () => {
  const { device } = await openListWithDocument();
  act(() => device.controls.setOnline(false));
  fireEvent.press(screen.getByText(TITLE));
  await screen.findByText('You are offline');

  act(() => device.controls.setOnline(true));

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

test('a failed download can be retried', async () => {
  await openListWithDocument();
  failRequests(/^GET \/media/);
  fireEvent.press(screen.getByText(TITLE));
  await screen.findByText(/could not be downloaded/);

  restoreRequests();
  await pressButton('Try again');

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

test('a PDF that cannot be rendered says so', async () => {
  await openListWithDocument();

  fireEvent(await openPdf(TITLE), 'error');

  expect(
    await screen.findByText('This file cannot be shown'),
  ).toBeOnTheScreen();
});

test('a deleted document leaves the open viewer at the next sync', async () => {
  const { manager, document } = await openListWithDocument();
  await openPdf(TITLE);
  setAppState('background');
  await getBody(manager.client.delete(`/documents/${document.id}`));

  setAppState('active');

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

test("a thread's PDF opens in the viewer", async () => {
  const { manager, resident, ticket } = await createTicketFixture(server);
  const fileKeys = [await uploadPdf(manager, 'Angebot.pdf')];
  await sendMessage(manager, ticket.threadId, 'Anbei', { fileKeys });
  const device = await openThread(resident, ticket.threadId);

  const pdfView = await openPdf('Angebot.pdf');

  expect(String(device.controls.readBytes(pdfView.props.uri))).toBe(
    String(generatePdf()),
  );
});
