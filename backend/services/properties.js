import { lockUnitIds } from '../models/unitModel.js';
import {
  changeDirectoryRecord,
  createDirectoryRecord,
  saveDirectoryRecord,
} from './directoryRecords.js';
import { deleteOrArchiveLocation } from './locationRemoval.js';

const tableName = 'properties';

export function createProperty(context, user, fields) {
  return createDirectoryRecord(context, user, { tableName, fields });
}

export function updateProperty(context, user, id, changes) {
  return changeDirectoryRecord(
    context,
    user,
    { tableName, id },
    ({ database }, property) =>
      saveDirectoryRecord(database, tableName, { ...property, ...changes }),
  );
}

export function deleteProperty(context, user, id) {
  return changeDirectoryRecord(
    context,
    user,
    { tableName, id },
    async ({ database }) =>
      deleteOrArchiveLocation(database, {
        tableName,
        id,
        unitIds: await lockUnitIds(database, id),
        ticketConditions: { propertyId: id },
      }),
  );
}
