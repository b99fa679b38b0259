import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../../fakes/fakeDevice';
import { pressButton } from '../../support/formActions';
import { getText, renderSignedInApp } from '../../support/renderApp';

export function getThreadText(key, values) {
  return getText(`threads:${key}`, values);
}

// Resolves with the device once the thread's message list is mounted.
export async function openThread(user, threadId) {
  const device = createFakeDevice({
    initialUrl: `domelda://threads/${threadId}`,
  });
  await renderSignedInApp(user, { device });
  await screen.findByTestId('message-list');
  return device;
}

export function pressThreadButton(key, values) {
  return pressButton(getThreadText(key, values));
}

// A caption joins several texts, such as "10:15 · Sent".
export function findCaption(key, values) {
  return screen.findByText(getThreadText(key, values), { exact: false });
}

export function getComposerInput() {
  return screen.getByLabelText(getThreadText('composer.label'));
}

export function pressSend() {
  fireEvent.press(screen.getByLabelText(getThreadText('composer.send')));
}

export function typeAndSend(text) {
  fireEvent.changeText(getComposerInput(), text);
  pressSend();
}

// Jest computes no layout. This reports rowCount rows as viewable, above the newest hiddenRowCount.
export function setViewableRows({
  hiddenRowCount = 0,
  rowCount = Infinity,
} = {}) {
  const list = screen.getByTestId('message-list', {
    includeHiddenElements: true,
  });
  fireEvent(list, 'viewableItemsChanged', {
    viewableItems: list.props.data
      .filter(({ type }) => type !== 'spacer')
      .slice(hiddenRowCount, hiddenRowCount + rowCount)
      .map(item => ({ item })),
  });
}
