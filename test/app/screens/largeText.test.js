import { screen } from '@testing-library/react-native';
import { createTicket, sendMessage } from '../../helpers/ticketFixtures';
import { pressButton } from '../support/formActions';
import { renderSignedInApp } from '../support/renderApp';
import { DESCRIPTION, createRequestFixture } from '../support/requestActions';

const MESSAGE_TEXT = 'I am at home all day tomorrow.';

beforeEach(async () => {
  const { resident } = await createRequestFixture();
  const { threadId } = await createTicket(resident, {
    title: 'Dark cellar',
    originalText: DESCRIPTION,
  });
  await sendMessage(resident, threadId, MESSAGE_TEXT);
  await renderSignedInApp(resident);
  await pressButton(/Dark cellar/);
});

test('a message follows the system text size without a limit', async () => {
  const message = await screen.findByText(MESSAGE_TEXT);

  expect(message.props.maxFontSizeMultiplier).toBeUndefined();
});

test('the composer grows to 120% at most', async () => {
  const input = await screen.findByLabelText('Message');

  expect(input).toHaveProp('maxFontSizeMultiplier', 1.2);
});
