import { screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../fakes/fakeDevice';
import { chooseLanguage, fillField, pressButton } from './support/formActions';
import { renderApp, restartApp } from './support/renderApp';

test("Sign-in starts in the device's language", async () => {
  renderApp({ device: createFakeDevice({ languageTags: ['de-CH'] }) });

  expect(await screen.findByText('Anmelden')).toBeOnTheScreen();
});

test('a language without screen texts is kept, with English screens', async () => {
  renderApp({ device: createFakeDevice({ languageTags: ['fr-FR'] }) });

  expect(await screen.findByLabelText('Language, Français')).toBeOnTheScreen();
});

test('the chosen language survives a restart', async () => {
  const device = renderApp();
  await chooseLanguage('Italiano');
  await screen.findByText('Accedi');

  restartApp(device);

  expect(await screen.findByText('Accedi')).toBeOnTheScreen();
});

test('choosing Arabic switches to a right-to-left layout', async () => {
  const device = renderApp();

  await chooseLanguage('العربية');

  await waitFor(() => expect(device.locale.isLayoutRightToLeft()).toBe(true));
});

test('the language changes even when the storage is full', async () => {
  const device = renderApp();
  await screen.findByText('Sign in');
  device.controls.setStorageFull(true);

  await chooseLanguage('Italiano');

  expect(await screen.findByText('Accedi')).toBeOnTheScreen();
});

test('the language search ignores case and accents', async () => {
  renderApp();
  await pressButton(/^Language/);

  await fillField('Search', 'ROMANA');

  expect(await screen.findByText('Română')).toBeOnTheScreen();
});
