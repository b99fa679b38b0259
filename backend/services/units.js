import { lockDirectoryRow } from '../models/directoryModel.js';
import {
  hasDuplicateLabel,
  lockUnitWithProperty,
} from '../models/unitModel.js';
import {
  buildInputError,
  requireRecord,
  requireReference,
} from '../utils/HttpError.js';
import {
  createDirectoryRecord,
  saveDirectoryRecord,
} from './directoryRecords.js';
import { deleteOrArchiveLocation } from './locationRemoval.js';
import { runUnitOfWork } from './unitOfWork.js';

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
  return runUnitOfWork(context, async ({ database }) => {
    const unit = requireRecord(
      await lockUnitWithProperty(database, user, id),
      'Unit',
    );
    const changedUnit = { ...unit, ...changes };
    if (changedUnit.label !== unit.label) {
      await assertLabelAvailable(database, user, changedUnit);
    }
    await saveDirectoryRecord(database, tableName, changedUnit);
  });
}

export function deleteUnit(context, user, id) {
  return runUnitOfWork(context, async ({ database }) => {
    requireRecord(await lockUnitWithProperty(database, user, id), 'Unit');
    await deleteOrArchiveLocation(database, {
      tableName,
      id,
      unitIds: [id],
      ticketConditions: { unitId: id },
    });
  });
}
