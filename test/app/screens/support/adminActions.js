import { screen } from '@testing-library/react-native';
import { getBody } from '../../../helpers/apiClient';
import { createOrganisation } from '../../../helpers/directoryFixtures';
import { fillField, pressButton, pressTab } from '../../support/formActions';
import { renderSignedInApp } from '../../support/renderApp';
import { server } from '../../support/server';

export function createEnglishOrganisation() {
  return createOrganisation(server, { managerLanguage: 'en' });
}

export function getUser({ admin }, userId) {
  return getBody(admin.client.get(`/users/${userId}`));
}

// Opens the More tab, presses each of buttonNames, and returns the device.
export async function openFromMoreTab(manager, ...buttonNames) {
  const device = await renderSignedInApp(manager);
  await pressTab('More');
  for (const name of buttonNames) {
    await pressButton(name);
  }
  return device;
}

export async function pressMenuAction(name) {
  await pressButton('More actions');
  await pressButton(name);
}

// A confirmation's button has the same name as the menu action that opened it.
export async function confirmAction(name) {
  await screen.findByRole('button', { name: 'Cancel' });
  await pressButton(name);
}

export async function submitInvite(email) {
  await fillField('Name', 'Mara Berg');
  await fillField('E-mail address', email);
  await pressButton('Send invitation');
}
