import { screen } from '@testing-library/react-native';
import { getItems } from '../../helpers/apiClient';
import {
  createManager,
  createProvider,
  createProviderUser,
  generateEmail,
} from '../../helpers/directoryFixtures';
import { fillField, pressButton } from '../support/formActions';
import {
  confirmAction,
  createEnglishOrganisation,
  openFromMoreTab,
  pressMenuAction,
  submitInvite,
} from './support/adminActions';

test('creates a provider with comma-separated trades', async () => {
  const { admin } = await createEnglishOrganisation();
  await openFromMoreTab(admin, 'Providers', 'Add provider');

  await fillField('Company', 'Kaya Haustechnik');
  await fillField('Trades (optional)', 'Plumbing,  Heating, ');
  await fillField('E-mail address', 'info@example.org');
  await pressButton('Save');

  await screen.findByText('E-mail Kaya Haustechnik');
  expect(await getItems(admin.client.get('/providers'))).toMatchObject([
    { trades: ['Plumbing', 'Heating'] },
  ]);
});

test('the list shows a provider’s corrected trades', async () => {
  const organisation = await createEnglishOrganisation();
  await createProvider(organisation);
  await openFromMoreTab(organisation.admin, 'Providers', 'Nowak Sanitär');

  await pressMenuAction('Edit');
  await fillField('Trades (optional)', 'Plumbing, Roofing');
  await pressButton('Save');
  await screen.findByText('Plumbing · Roofing');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Plumbing · Roofing' }),
  ).toBeOnTheScreen();
});

test('deletes a provider after a confirmation', async () => {
  const organisation = await createEnglishOrganisation();
  await createProvider(organisation);
  await openFromMoreTab(organisation.admin, 'Providers', 'Nowak Sanitär');

  await pressMenuAction('Delete');
  await confirmAction('Delete');

  expect(await screen.findByText('No providers yet')).toBeOnTheScreen();
});

test('any manager calls or e-mails a provider with a tap', async () => {
  const organisation = await createEnglishOrganisation();
  const manager = await createManager(organisation);
  await createProvider(organisation, {
    phone: '+49 30 123456',
    email: 'info@example.org',
  });
  const device = await openFromMoreTab(manager, 'Providers', 'Nowak Sanitär');

  await pressButton('Call Nowak Sanitär');
  await pressButton('E-mail Nowak Sanitär');

  expect(device.controls.getOpenedUrls()).toEqual([
    'tel:+4930123456',
    'mailto:info@example.org',
  ]);
});

test('invites a provider’s user in the provider’s language', async () => {
  const organisation = await createEnglishOrganisation();
  const { admin } = organisation;
  const provider = await createProvider(organisation, { language: 'pl' });
  await createProviderUser(organisation, provider);
  await openFromMoreTab(admin, 'Providers', 'Nowak Sanitär', 'Invite user');

  await submitInvite(generateEmail());

  await screen.findByText('Invited');
  const users = await getItems(admin.client.get('/users', { search: 'Mara' }));
  expect(users).toMatchObject([{ providerId: provider.id, language: 'pl' }]);
});

test('a deactivated provider offers no invite', async () => {
  const organisation = await createEnglishOrganisation();
  await createProvider(organisation);
  await openFromMoreTab(organisation.admin, 'Providers', 'Nowak Sanitär');

  await pressMenuAction('Deactivate');
  await confirmAction('Deactivate');

  await screen.findByText('Deactivated');
  expect(screen.queryAllByLabelText('Invite user')).toHaveLength(0);
});
