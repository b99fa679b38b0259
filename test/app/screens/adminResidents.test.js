import { fireEvent, screen } from '@testing-library/react-native';
import { listSentEmails, updateUser } from '../../helpers/accountFixtures';
import { getItems } from '../../helpers/apiClient';
import {
  createProperty,
  createResident,
  createUnit,
  generateEmail,
} from '../../helpers/directoryFixtures';
import {
  fillField,
  pressButton,
  pressOption,
  pressText,
} from '../support/formActions';
import { server } from '../support/server';
import {
  confirmAction,
  createEnglishOrganisation,
  getUser,
  openFromMoreTab,
  pressMenuAction,
  submitInvite,
} from './support/adminActions';

// Giulia Rossi is the tenant of rentalUnit, and condominiumUnit has no residents.
async function createUnitsFixture() {
  const organisation = await createEnglishOrganisation();
  const property = await createProperty(organisation);
  const rentalUnit = await createUnit(organisation, property);
  const condominiumUnit = await createUnit(organisation, property, {
    label: '4.2',
    type: 'condominium',
  });
  const resident = await createResident(organisation, rentalUnit);
  return { organisation, rentalUnit, condominiumUnit, resident };
}

function openUnit({ admin }, unit) {
  return openFromMoreTab(admin, 'Properties', 'Lindenweg 4', unit.label);
}

test('invites the resident of a condominium as its owner by default', async () => {
  const { organisation, condominiumUnit } = await createUnitsFixture();
  await openUnit(organisation, condominiumUnit);

  const [inviteButton] = await screen.findAllByLabelText('Invite resident');
  fireEvent.press(inviteButton);
  await submitInvite(generateEmail());

  await screen.findByText('Invited');
  const residents = await getItems(
    organisation.admin.client.get('/users', { unitId: condominiumUnit.id }),
  );
  expect(residents).toMatchObject([{ ownedUnitIds: [condominiumUnit.id] }]);
});

test('sends an invite again', async () => {
  const { organisation, rentalUnit, resident } = await createUnitsFixture();
  await openUnit(organisation, rentalUnit);

  await pressButton('Giulia Rossi');
  await pressButton('Invite again');

  await screen.findByText(`Invitation sent to ${resident.email}`);
  expect(await listSentEmails(server, resident.email)).toHaveLength(1);
});

test('an existing resident who is added keeps their other unit', async () => {
  const { organisation, rentalUnit, condominiumUnit, resident } =
    await createUnitsFixture();
  await openUnit(organisation, condominiumUnit);

  await pressMenuAction('Add existing resident');
  await pressText('Giulia Rossi');
  await confirmAction('Add');

  await screen.findByText(resident.email);
  const { units } = await getUser(organisation, resident.id);
  expect(units).toMatchObject([
    { id: rentalUnit.id, isOwner: false },
    { id: condominiumUnit.id, isOwner: true },
  ]);
});

test('corrects a resident’s details', async () => {
  const { organisation, rentalUnit, resident } = await createUnitsFixture();
  const email = generateEmail();
  await openUnit(organisation, rentalUnit);

  await pressButton('Giulia Rossi');
  await pressButton('Edit details');
  await fillField('Name', 'Giulia Bianchi');
  await fillField('E-mail address', email);
  await fillField('Phone (optional)', '0171 3920001');
  await pressOption('Owner');
  await pressButton('Save');

  await screen.findByText('Giulia Bianchi');
  expect(await getUser(organisation, resident.id)).toMatchObject({
    email,
    phone: '0171 3920001',
    ownedUnitIds: [rentalUnit.id],
  });
});

test('moving out removes only that unit from the resident', async () => {
  const { organisation, rentalUnit, condominiumUnit, resident } =
    await createUnitsFixture();
  await updateUser(organisation.admin, resident.id, {
    unitIds: [rentalUnit.id, condominiumUnit.id],
    ownedUnitIds: [condominiumUnit.id],
  });
  await openUnit(organisation, rentalUnit);

  await pressButton('Giulia Rossi');
  await pressButton('Move out');
  await confirmAction('Move out');

  await screen.findByText('No residents yet');
  const { units } = await getUser(organisation, resident.id);
  expect(units).toMatchObject([{ id: condominiumUnit.id, isOwner: true }]);
});
