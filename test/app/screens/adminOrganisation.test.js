import { act, screen } from '@testing-library/react-native';
import { getBody } from '../../helpers/apiClient';
import { fillField, pressButton, pressText } from '../support/formActions';
import {
  createEnglishOrganisation,
  openFromMoreTab,
} from './support/adminActions';

test('saves every organisation setting', async () => {
  const { admin } = await createEnglishOrganisation();
  await openFromMoreTab(admin, 'Organisation');

  await fillField('Name', 'Weber & Söhne');
  await pressButton(/^Manager language/);
  await pressText('Italiano');
  await fillField('Days until a ticket is a long-runner', '3');
  await fillField(/^Emergency phone/, '+49 30 123456');
  await fillField(/privacy policy/, 'example.org/privacy');
  await fillField(/imprint/, 'https://example.org/imprint');
  await pressButton('Save');

  await screen.findByText('Changes saved');
  expect(await getBody(admin.client.get('/organisation'))).toMatchObject({
    name: 'Weber & Söhne',
    managerLanguage: 'it',
    longRunnerDays: 3,
    emergencyPhone: '+49 30 123456',
    privacyUrl: 'https://example.org/privacy',
    imprintUrl: 'https://example.org/imprint',
  });
});

test('names the valid range of longRunnerDays', async () => {
  const { admin } = await createEnglishOrganisation();
  await openFromMoreTab(admin, 'Organisation');

  await fillField('Days until a ticket is a long-runner', '0');
  await pressButton('Save');

  expect(
    await screen.findByText('Enter a whole number from 1 to 365.'),
  ).toBeOnTheScreen();
});

test('disables saving while offline', async () => {
  const { admin } = await createEnglishOrganisation();
  const device = await openFromMoreTab(admin, 'Organisation');

  act(() => device.controls.setOnline(false));

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});
