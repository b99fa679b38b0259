import { screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { createTicketFixture } from '../../helpers/ticketFixtures';
import { pressText } from '../support/formActions';
import { getText } from '../support/renderApp';
import { server } from '../support/server';
import { openThread, pressThreadButton } from './support/threadActions';

function countModals() {
  return screen.UNSAFE_root.findAllByType(Modal).length;
}

async function openManagerThread() {
  const { manager, ticket } = await createTicketFixture(server);
  return openThread(manager, ticket.threadId);
}

test('a picker over a form sheet is a second Modal on Android only', async () => {
  await openManagerThread();
  await pressThreadButton('addResident.title');

  await pressText(getText('actions.choose'));

  await screen.findByTestId('picker-list');
  expect(countModals()).toBe(Platform.OS === 'ios' ? 1 : 2);
});

test('the sheet that opens system pickers is a Modal on Android only', async () => {
  await openManagerThread();

  await pressThreadButton('composer.attach');

  await screen.findByText(getText('photos:addAttachment'));
  expect(countModals()).toBe(Platform.OS === 'ios' ? 0 : 1);
});

test.each([
  ['photos', 'pickPhotos', 'photos:sources.library'],
  ['documents', 'pickDocument', 'threads:files.attach'],
])(
  'no sheet covers the system picker of %s.%s',
  async (adapterName, methodName, labelKey) => {
    const device = await openManagerThread();
    jest
      .spyOn(device[adapterName], methodName)
      .mockReturnValue(new Promise(() => {}));
    await pressThreadButton('composer.attach');

    await pressText(getText(labelKey));

    await waitFor(() =>
      expect(screen.queryByText(getText('photos:addAttachment'))).toBeNull(),
    );
  },
);
