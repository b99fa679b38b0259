import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { getBody, getItems } from '../helpers/apiClient.js';
import {
  createOrganisation,
  createProperty,
  createResident,
  createUnit,
} from '../helpers/directoryFixtures.js';
import { createDocument } from '../helpers/mediaFixtures.js';
import { startTestServer } from '../helpers/testServer.js';
import {
  buildTicketInput,
  getTicket,
  updateTicket,
} from '../helpers/ticketFixtures.js';

const server = await startTestServer();
after(server.stopServer);

function createOpenTicket(admin, unit) {
  return getBody(admin.client.post('/tickets', buildTicketInput(unit)));
}

async function createClosedTicket(admin, unit) {
  const { id } = await createOpenTicket(admin, unit);
  return updateTicket(admin, id, { status: 'closed' });
}

function describeRemoval(listPath) {
  // A property with one vacant unit. recordPath names the one under test.
  async function createFixture() {
    const organisation = await createOrganisation(server);
    const unit = await createUnit(
      organisation,
      await createProperty(organisation),
    );
    const id = listPath === '/units' ? unit.id : unit.propertyId;
    return {
      organisation,
      admin: organisation.admin,
      unit,
      recordPath: `${listPath}/${id}`,
    };
  }

  test('is refused while a ticket is open', async () => {
    const { admin, unit, recordPath } = await createFixture();
    await createOpenTicket(admin, unit);

    const response = await admin.client.delete(recordPath);

    assert.equal(response.body.error.code, 'has_open_tickets');
  });

  test('is refused while the unit has a resident', async () => {
    const { organisation, admin, unit, recordPath } = await createFixture();
    await createResident(organisation, unit);

    const response = await admin.client.delete(recordPath);

    assert.equal(response.body.error.code, 'has_residents');
  });

  test('removes a unit whose only resident is deactivated', async () => {
    const { organisation, admin, unit, recordPath } = await createFixture();
    await createResident(organisation, unit, { active: false });

    await getBody(admin.client.delete(recordPath));

    assert.deepEqual(await getItems(admin.client.get('/units')), []);
  });

  test('takes an archived record and its unit out of the lists', async () => {
    const { admin, unit, recordPath } = await createFixture();
    await createClosedTicket(admin, unit);

    await getBody(admin.client.delete(recordPath));

    assert.deepEqual(await getItems(admin.client.get(listPath)), []);
    assert.deepEqual(await getItems(admin.client.get('/units')), []);
  });

  test('keeps the address of a closed ticket', async () => {
    const { admin, unit, recordPath } = await createFixture();
    const ticket = await createClosedTicket(admin, unit);

    await getBody(admin.client.delete(recordPath));

    const { address } = await getTicket(admin, ticket.id);
    assert.equal(address, 'Lindenweg 4, 10115 Berlin · 3.1');
  });

  test("keeps the unit's documents whole", async () => {
    const { admin, unit, recordPath } = await createFixture();
    const document = await createDocument(admin, {
      scope: 'unit',
      scopeId: unit.id,
    });

    await getBody(admin.client.delete(recordPath));

    assert.deepEqual(await getItems(admin.client.get('/documents')), [
      document,
    ]);
  });

  test('and a concurrent new ticket never both succeed', async () => {
    const { admin, unit, recordPath } = await createFixture();

    const [creation, deletion] = await Promise.all([
      admin.client.post('/tickets', buildTicketInput(unit)),
      admin.client.delete(recordPath),
    ]);

    assert.deepEqual(
      [creation.status, deletion.status],
      creation.ok ? [201, 409] : [400, 204],
    );
  });
}

describe('deleting a property', () => describeRemoval('/properties'));
describe('deleting a unit', () => describeRemoval('/units'));
