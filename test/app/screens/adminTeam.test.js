import { fireEvent, screen } from '@testing-library/react-native';
import { updateUser } from '../../helpers/accountFixtures';
import { getItems } from '../../helpers/apiClient';
import {
  createManager,
  createProperty,
  createResident,
  createUnit,
  generateEmail,
} from '../../helpers/directoryFixtures';
import { pressButton } from '../support/formActions';
import {
  confirmAction,
  createEnglishOrganisation,
  getUser,
  openFromMoreTab,
  submitInvite,
} from './support/adminActions';

async function setAdminSwitch(isAdmin) {
  fireEvent(await screen.findByLabelText('Admin'), 'valueChange', isAdmin);
}

test('invites a manager as an admin', async () => {
  const { admin } = await createEnglishOrganisation();
  await openFromMoreTab(admin, 'Team', 'Invite manager');

  await setAdminSwitch(true);
  await submitInvite(generateEmail());

  await screen.findByText('Invited');
  const users = await getItems(admin.client.get('/users', { search: 'Mara' }));
  expect(users).toMatchObject([{ role: 'manager', isAdmin: true }]);
});

test('refuses an invite to an address that is in use', async () => {
  const { admin } = await createEnglishOrganisation();
  await openFromMoreTab(admin, 'Team', 'Invite manager');

  await submitInvite(admin.email);

  expect(
    await screen.findByText(/^Another account already uses/),
  ).toBeOnTheScreen();
});

test('gives the reason why the last admin cannot be deactivated', async () => {
  const { admin } = await createEnglishOrganisation();
  await openFromMoreTab(admin, 'Team', 'Anna Weber', 'Deactivate');

  await confirmAction('Deactivate');

  expect(await screen.findByText(/^This is the only admin/)).toBeOnTheScreen();
});

test('an admin who deactivates their own account is signed out', async () => {
  const organisation = await createEnglishOrganisation();
  await createManager(organisation, { isAdmin: true });
  await openFromMoreTab(organisation.admin, 'Team', 'Anna Weber', 'Deactivate');

  await confirmAction('Deactivate');

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

test('an admin who clears their own admin flag loses the Team screen', async () => {
  const organisation = await createEnglishOrganisation();
  await createManager(organisation, { isAdmin: true });
  await openFromMoreTab(
    organisation.admin,
    'Team',
    'Anna Weber',
    'Edit details',
  );

  await setAdminSwitch(false);
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Settings' });
  expect(screen.queryByText('Team')).not.toBeOnTheScreen();
});

test('reactivates a resident who has moved out', async () => {
  const organisation = await createEnglishOrganisation();
  const { admin } = organisation;
  const unit = await createUnit(
    organisation,
    await createProperty(organisation),
  );
  const resident = await createResident(organisation, unit);
  await updateUser(admin, resident.id, { unitIds: [], active: false });
  await openFromMoreTab(admin, 'Team');

  fireEvent.press(await screen.findByRole('tab', { name: 'Residents' }));
  await pressButton('Giulia Rossi');
  await pressButton('Reactivate');

  await screen.findByText('Giulia Rossi is active again');
  expect(await getUser(organisation, resident.id)).toMatchObject({
    active: true,
  });
});
