import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { getBody, getItems } from '../helpers/apiClient.js';
import {
  createOrganisation,
  createProperty,
  generateEmail,
} from '../helpers/directoryFixtures.js';
import { startTestServer } from '../helpers/testServer.js';

const server = await startTestServer();
after(server.stopServer);

const RESOURCES = [
  {
    tableName: 'properties',
    nameField: 'name',
    buildFields: () => ({
      street: 'Lindenweg',
      postcode: '10115',
      city: 'Berlin',
    }),
  },
  {
    tableName: 'units',
    nameField: 'label',
    buildFields: async organisation => ({
      propertyId: (await createProperty(organisation)).id,
      type: 'rental',
    }),
  },
  {
    tableName: 'providers',
    nameField: 'companyName',
    buildFields: () => ({ email: generateEmail(), trades: ['Dach'] }),
  },
];

function describeResource({ tableName, nameField, buildFields }) {
  const path = `/${tableName}`;

  // Creates one record for each of `names`; `record` is the first.
  async function createFixture(names = ['Nord']) {
    const organisation = await createOrganisation(server);
    const { client } = organisation.admin;
    const fields = await buildFields(organisation);
    const buildInput = name => ({
      ...fields,
      id: randomUUID(),
      [nameField]: name,
    });
    const [record] = await Promise.all(
      names.map(name => getBody(client.post(path, buildInput(name)))),
    );
    return { client, buildInput, record, recordPath: `${path}/${record.id}` };
  }

  function getNames(records) {
    return records.map(record => record[nameField]);
  }

  test('a create answers 201 with the record', async () => {
    const { client, buildInput } = await createFixture();
    const input = buildInput('Süd');

    const response = await client.post(path, input);

    assert.equal(response.status, 201);
    assert.deepEqual(
      response.body,
      await getBody(client.get(`${path}/${input.id}`)),
    );
  });

  test('a resent create answers 200 with the stored record', async () => {
    const { client, record } = await createFixture();

    const response = await client.post(path, record);

    assert.equal(response.status, 200);
    assert.deepEqual(response.body, record);
  });

  test("a create with another organisation's id is a conflict", async () => {
    const { record } = await createFixture();
    const { client, buildInput } = await createFixture();

    const response = await client.post(path, {
      ...buildInput('Süd'),
      id: record.id,
    });

    assert.equal(response.body.error.code, 'id_conflict');
  });

  test('a PATCH changes only the fields that it names', async () => {
    const { client, record, recordPath } = await createFixture();

    const response = await client.patch(recordPath, { [nameField]: 'Süd' });

    assert.deepEqual(response.body, { ...record, [nameField]: 'Süd' });
  });

  test('an empty PATCH returns the unchanged record', async () => {
    const { client, record, recordPath } = await createFixture();

    const response = await client.patch(recordPath, {});

    assert.deepEqual(response.body, record);
  });

  test('a PATCH cannot blank the name', async () => {
    const { client, recordPath } = await createFixture();

    const response = await client.patch(recordPath, { [nameField]: ' ' });

    assert.deepEqual(response.body.error.fields, {
      [nameField]: { code: 'required' },
    });
  });

  test('search follows a change of name', async () => {
    const { client, recordPath } = await createFixture(['Nord', 'West']);
    await client.patch(recordPath, { [nameField]: 'Süd' });

    const records = await getItems(client.get(path, { search: 'SUD' }));

    assert.deepEqual(getNames(records), ['Süd']);
  });

  test('the list is paged in natural order', async () => {
    const { client } = await createFixture(['Zeile', '10.1', 'äußere', '2.1']);

    const firstPage = await getBody(client.get(path, { limit: 3 }));
    const secondPage = await getBody(
      client.get(path, { cursor: firstPage.nextCursor }),
    );

    assert.deepEqual(getNames(firstPage.items), ['2.1', '10.1', 'äußere']);
    assert.deepEqual(getNames(secondPage.items), ['Zeile']);
  });

  test('a list costs one query besides the session lookup', async testContext => {
    const { client } = await createFixture(['Nord', 'Süd', 'West']);
    const queryListener = testContext.mock.fn();
    server.database.on('query', queryListener);
    testContext.after(() => server.database.off('query', queryListener));

    await getItems(client.get(path));

    const statements = queryListener.mock.calls.map(
      call => call.arguments[0].sql,
    );
    // Leaves out the queries of scheduled jobs.
    const directoryStatements = statements.filter(sql =>
      /\b(properties|units|providers)\b/.test(sql),
    );
    assert.equal(directoryStatements.length, 2);
  });

  test('a record that nothing refers to is deleted, not archived', async () => {
    const { client, record, recordPath } = await createFixture();

    const response = await client.delete(recordPath);

    assert.equal(response.status, 204);
    assert.deepEqual(
      await server.database(tableName).where({ id: record.id }),
      [],
    );
  });
}

for (const resource of RESOURCES) {
  describe(resource.tableName, () => describeResource(resource));
}
