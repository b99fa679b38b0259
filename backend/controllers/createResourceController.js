import { mapPage } from '../database/pagination.js';
import { requireRecord } from '../utils/HttpError.js';
import { parseInput, parsePathId } from '../utils/parseInput.js';

// Returns the request handlers of a resource, given its schemas, queries, services and serializer.
export function createResourceController(resource) {
  async function readRecord({ context, user }, id) {
    const record = await resource.findRecord(context.database, user, id);
    return resource.serializeRecord(requireRecord(record, resource.recordName));
  }

  return {
    async listRecords({ context, user, query }, response) {
      const filters = parseInput(resource.listSchema, query);
      const page = await resource.listRecords(context.database, user, filters);
      response.json(mapPage(page, resource.serializeRecord));
    },

    async getRecord(request, response) {
      response.json(await readRecord(request, parsePathId(request)));
    },

    async createRecord(request, response) {
      const { context, user, body } = request;
      const input = parseInput(resource.createSchema, body);
      const isNew = await resource.createRecord(context, user, input);
      response
        .status(isNew ? 201 : 200)
        .json(await readRecord(request, input.id));
    },

    async updateRecord(request, response) {
      const { context, user, body } = request;
      const id = parsePathId(request);
      const changes = parseInput(resource.updateSchema, body);
      await resource.updateRecord(context, user, id, changes);
      response.json(await readRecord(request, id));
    },

    async deleteRecord(request, response) {
      const { context, user } = request;
      await resource.deleteRecord(context, user, parsePathId(request));
      response.status(204).end();
    },
  };
}
