import { fireEvent, screen } from '@testing-library/react-native';
import { getBody } from '../../helpers/apiClient';
import { waitForJobs } from '../../helpers/jobs';
import { createTicketFixture, sendMessage } from '../../helpers/ticketFixtures';
import { server } from '../support/server';
import {
  findCaption,
  getThreadText,
  openThread,
  pressThreadButton,
} from './support/threadActions';

const GERMAN_TEXT = 'Der Installateur kommt am Freitag um 9 Uhr.';

let fixture;

beforeEach(async () => {
  fixture = await createTicketFixture(server);
  await waitForJobs(server);
});

async function sendManagerMessage() {
  await sendMessage(fixture.manager, fixture.ticket.threadId, GERMAN_TEXT);
  await waitForJobs(server);
}

function openReporterThread(user) {
  return openThread(user, fixture.ticket.threadId);
}

test('the original of a translated message is behind a toggle', async () => {
  await sendManagerMessage();
  await openReporterThread(fixture.resident);
  await screen.findByText(`[it] ${GERMAN_TEXT}`);
  expect(screen.queryByText(GERMAN_TEXT)).not.toBeOnTheScreen();

  await pressThreadButton('translation.showOriginal');

  expect(screen.getByText(GERMAN_TEXT)).toBeOnTheScreen();
});

test('the original is shown with "Translating…" until the engine answers', async () => {
  let resolveTranslation;
  const translation = new Promise(resolve => {
    resolveTranslation = resolve;
  });
  jest.spyOn(server.translator, 'translate').mockReturnValueOnce(translation);
  await sendMessage(fixture.manager, fixture.ticket.threadId, GERMAN_TEXT);
  await openReporterThread(fixture.resident);
  await findCaption('translation.pending');
  expect(screen.getByText(GERMAN_TEXT)).toBeOnTheScreen();

  resolveTranslation('L’idraulico viene venerdì alle 9.');

  expect(await screen.findByText(/L’idraulico/)).toBeOnTheScreen();
});

test('the author can see the translation that the other party got', async () => {
  await sendManagerMessage();
  await openReporterThread(fixture.manager);

  await pressThreadButton('translation.showLanguage', {
    language: 'Italienisch',
  });

  expect(screen.getByText(`[it] ${GERMAN_TEXT}`)).toBeOnTheScreen();
});

test('a translation with other numbers is shown with its original', async () => {
  jest
    .spyOn(server.translator, 'translate')
    .mockResolvedValueOnce('L’idraulico viene venerdì alle 19.');
  await sendManagerMessage();

  await openReporterThread(fixture.resident);

  await screen.findByText(getThreadText('translation.checkNumbers'));
  expect(screen.getByText(GERMAN_TEXT)).toBeOnTheScreen();
});

test('"Translate again" replaces the original after an outage', async () => {
  server.translator.stopEngine();
  await sendManagerMessage();
  // A rejected translation is not retried by the server.
  await server
    .database('translations')
    .where({ status: 'failed' })
    .update({ status: 'rejected' });
  server.translator.startEngine();
  await openReporterThread(fixture.resident);

  await pressThreadButton('translation.translateAgain');

  expect(await screen.findByText(`[it] ${GERMAN_TEXT}`)).toBeOnTheScreen();
});

test('a thread is translated when it is opened after a change of language', async () => {
  await sendManagerMessage();
  await getBody(fixture.resident.client.patch('/account', { language: 'en' }));

  await openReporterThread({ ...fixture.resident, language: 'en' });

  expect(await screen.findByText(`[en] ${GERMAN_TEXT}`)).toBeOnTheScreen();
});

test('"Translate from…" corrects the language of a message', async () => {
  await sendMessage(fixture.resident, fixture.ticket.threadId, 'Dobrze');
  await openReporterThread(fixture.manager);

  await pressThreadButton('actions.title');
  fireEvent.press(
    await screen.findByText(getThreadText('actions.translateFrom')),
  );
  fireEvent.press(await screen.findByText('Polski', { exact: false }));

  expect(
    await findCaption('translation.from', { language: 'Polnisch' }),
  ).toBeOnTheScreen();
});
