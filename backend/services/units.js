import { lockDirectoryRow } from '../models/directoryModel.js';
import { hasDuplicateLabel } from '../models/unitModel.js';
import { buildInputError, requireReference } from '../utils/HttpError.js';
import {
  changeDirectoryRecord,
  createDirectoryRecord,
  saveDirectoryRecord,
} from './directoryRecords.js';
import { deleteOrArchiveLocation } from './locationRemoval.js';

const tableName = 'units';

// The property's lock serializes requests that claim the same label.
async function assertLabelAvailable(database, user, unit) {
  requireReference(
    await lockDirectoryRow(database, user, 'properties', unit.propertyId),
    'propertyId',
  );
  if (await hasDuplicateLabel(database, unit)) {
    throw buildInputError({ label: { code: 'duplicate' } });
  }
}

export function createUnit(context, user, fields) {
  return createDirectoryRecord(context, user, {
    tableName,
    fields,
    assertInsertable: database => assertLabelAvailable(database, user, fields),
  });
}

export function updateUnit(context, user, id, changes) {
  return changeDirectoryRecord(
    context,
    user,
    { tableName, id },
    async ({ database }, unit) => {
      const changedUnit = { ...unit, ...changes };
      if (changedUnit.label !== unit.label) {
        await assertLabelAvailable(database, user, changedUnit);
      }
      await saveDirectoryRecord(database, tableName, changedUnit);
    },
  );
}

export function deleteUnit(context, user, id) {
  return changeDirectoryRecord(
    context,
    user,
    { tableName, id },
    ({ database }) =>
      deleteOrArchiveLocation(database, {
        tableName,
        id,
        unitIds: [id],
        ticketConditions: { unitId: id },
      }),
  );
}
