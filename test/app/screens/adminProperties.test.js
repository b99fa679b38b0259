import { screen } from '@testing-library/react-native';
import { getItems } from '../../helpers/apiClient';
import {
  createProperty,
  createResident,
  createUnit,
} from '../../helpers/directoryFixtures';
import { fillField, pressButton, pressOption } from '../support/formActions';
import {
  confirmAction,
  createEnglishOrganisation,
  openFromMoreTab,
  pressMenuAction,
} from './support/adminActions';

async function createPropertyFixture() {
  const organisation = await createEnglishOrganisation();
  const property = await createProperty(organisation);
  return { organisation, admin: organisation.admin, property };
}

async function addUnit(label) {
  await fillField('Label', label);
  await pressButton('Add');
}

test('the list shows a property’s corrected address', async () => {
  const { admin } = await createPropertyFixture();
  await openFromMoreTab(admin, 'Properties', 'Lindenweg 4');

  await pressMenuAction('Edit');
  await fillField('Postcode', '01067');
  await pressButton('Save');
  await screen.findByText('Lindenweg 4, 01067 Berlin');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /01067 Berlin/ }),
  ).toBeOnTheScreen();
});

test('adds units in a row with one tap each, keeping the type', async () => {
  const { admin } = await createPropertyFixture();
  await openFromMoreTab(admin, 'Properties', 'Lindenweg 4', 'Add units');
  await pressOption('Condominium');

  await addUnit('2.1');
  await screen.findByText('Unit 2.1 added');
  await addUnit('10.1');
  await screen.findByText('Unit 10.1 added');

  expect(await getItems(admin.client.get('/units'))).toMatchObject([
    { label: '2.1', type: 'condominium' },
    { label: '10.1', type: 'condominium' },
  ]);
});

test('refuses a duplicate unit label and keeps it', async () => {
  const { organisation, admin, property } = await createPropertyFixture();
  await createUnit(organisation, property, { label: 'EG links' });
  await openFromMoreTab(admin, 'Properties', 'Lindenweg 4', 'Add units');

  await addUnit('eg links');

  expect(await screen.findByText('This already exists.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('eg links');
});

test('the property lists a unit’s corrected label and type', async () => {
  const { organisation, admin, property } = await createPropertyFixture();
  await createUnit(organisation, property);
  await openFromMoreTab(admin, 'Properties', 'Lindenweg 4', '3.1');

  await pressMenuAction('Edit');
  await fillField('Label', 'EG links');
  await pressOption('Condominium');
  await pressButton('Save');
  await screen.findByText('Unit EG links');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'EG links' }),
  ).toHaveTextContent(/Condominium/);
});

test('deletes a unit after a confirmation', async () => {
  const { organisation, admin, property } = await createPropertyFixture();
  await createUnit(organisation, property);
  await openFromMoreTab(admin, 'Properties', 'Lindenweg 4', '3.1');

  await pressMenuAction('Delete');
  await confirmAction('Delete');

  expect(await screen.findByText('No units yet')).toBeOnTheScreen();
});

test('deletes a property after a confirmation', async () => {
  const { admin } = await createPropertyFixture();
  await openFromMoreTab(admin, 'Properties', 'Lindenweg 4');

  await pressMenuAction('Delete');
  await confirmAction('Delete');

  expect(await screen.findByText('No properties yet')).toBeOnTheScreen();
});

test('gives the reason why a property cannot be deleted', async () => {
  const { organisation, admin, property } = await createPropertyFixture();
  await createResident(organisation, await createUnit(organisation, property));
  await openFromMoreTab(admin, 'Properties', 'Lindenweg 4');

  await pressMenuAction('Delete');
  await confirmAction('Delete');

  expect(
    await screen.findByText(/^Residents are still registered here/),
  ).toBeOnTheScreen();
});
