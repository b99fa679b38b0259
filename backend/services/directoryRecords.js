import {
  insertDirectoryRow,
  lockDirectoryRow,
  updateDirectoryRow,
} from '../models/directoryModel.js';
import { buildPropertyIndexFields } from '../models/propertyModel.js';
import { buildProviderIndexFields } from '../models/providerModel.js';
import { buildUnitIndexFields } from '../models/unitModel.js';
import { requireRecord } from '../utils/HttpError.js';
import { createIdempotently, runUnitOfWork } from './unitOfWork.js';

const INDEX_FIELD_BUILDERS = {
  properties: buildPropertyIndexFields,
  providers: buildProviderIndexFields,
  units: buildUnitIndexFields,
};

// Derives searchText and sortKey from the other fields.
function addIndexFields(tableName, row) {
  return { ...row, ...INDEX_FIELD_BUILDERS[tableName](row) };
}

// Returns whether the row is new. assertInsertable(database) runs in the same transaction.
export function createDirectoryRecord(
  context,
  user,
  { tableName, fields, assertInsertable },
) {
  const ownerFields = { orgId: user.orgId };
  const row = addIndexFields(tableName, { ...fields, ...ownerFields });
  return createIdempotently(
    context,
    { tableName, id: row.id, ownerFields },
    async ({ database }) => {
      await assertInsertable?.(database);
      await insertDirectoryRow(database, tableName, row);
    },
  );
}

// Calls applyChanges(unitOfWork, row) with the row locked, or throws a 404.
export function changeDirectoryRecord(
  context,
  user,
  { tableName, id },
  applyChanges,
) {
  return runUnitOfWork(context, async unitOfWork => {
    const row = await lockDirectoryRow(
      unitOfWork.database,
      user,
      tableName,
      id,
    );
    await applyChanges(
      unitOfWork,
      requireRecord(row, `id ${id} in ${tableName}`),
    );
  });
}

export function saveDirectoryRecord(database, tableName, row) {
  return updateDirectoryRow(
    database,
    tableName,
    addIndexFields(tableName, row),
  );
}
