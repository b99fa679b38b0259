import { randomUUID } from 'node:crypto';
import { createOrganisation } from '../../backend/services/organisationSetup.js';
import {
  getSession,
  inviteUser,
  postInviteAccept,
  waitForLinkToken,
} from '../../test/helpers/accountFixtures.js';
import { getBody } from '../../test/helpers/apiClient.js';
import {
  ORGANISATION,
  PROPERTIES,
  PROVIDERS,
  SAMPLE_PASSWORD,
  USERS,
} from './directory.js';

async function createRecord(admin, path, fields) {
  const { id } = await getBody(
    admin.client.post(path, { id: randomUUID(), ...fields }),
  );
  return id;
}

async function acceptInvite(server, email) {
  const token = await waitForLinkToken(server, email, 'invite');
  const { user, client } = await getSession(
    server,
    postInviteAccept(server, token, { password: SAMPLE_PASSWORD }),
  );
  return { ...user, client };
}

async function seedOrganisation(server, { displayName, email }) {
  await createOrganisation(server.context, {
    name: ORGANISATION.name,
    language: ORGANISATION.managerLanguage,
    adminName: displayName,
    adminEmail: email,
  });
  const admin = await acceptInvite(server, email);
  await getBody(admin.client.patch('/organisation', ORGANISATION));
  return admin;
}

// Returns a function that maps [propertyName, unitLabel?] to { propertyId, unitId? }.
async function seedProperties(admin) {
  const idsByPropertyName = {};
  for (const { name, postcode, unitType, unitLabels } of PROPERTIES) {
    const propertyId = await createRecord(admin, '/properties', {
      name,
      street: name,
      postcode,
      city: 'Berlin',
    });
    const unitIds = {};
    for (const label of unitLabels) {
      unitIds[label] = await createRecord(admin, '/units', {
        propertyId,
        label,
        type: unitType,
      });
    }
    idsByPropertyName[name] = { propertyId, unitIds };
  }
  return function getLocationIds([propertyName, unitLabel]) {
    const { propertyId, unitIds } = idsByPropertyName[propertyName];
    return { propertyId, unitId: unitIds[unitLabel] };
  };
}

// `users` and `providerIds` of the result have the keys of USERS and PROVIDERS.
export async function seedDirectory(server) {
  const { anna, ...invitedUsers } = USERS;
  const admin = await seedOrganisation(server, anna);
  const getLocationIds = await seedProperties(admin);

  const providerIds = {};
  for (const [key, provider] of Object.entries(PROVIDERS)) {
    providerIds[key] = await createRecord(admin, '/providers', provider);
  }

  const users = { anna: admin };
  for (const [key, user] of Object.entries(invitedUsers)) {
    const { location, isOwner, provider, ...fields } = user;
    const unitIds = location && [getLocationIds(location).unitId];
    await inviteUser(admin, {
      ...fields,
      unitIds,
      ownedUnitIds: isOwner ? unitIds : undefined,
      providerId: providerIds[provider],
    });
    users[key] = await acceptInvite(server, user.email);
  }
  return { users, providerIds, getLocationIds };
}
