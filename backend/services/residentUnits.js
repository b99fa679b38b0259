import { refreshResidentTypes } from '../models/residencyModel.js';
import {
  listResidentUnits,
  lockUnits,
  recordMoveOuts,
  saveResidentUnits,
  updateLastMoveOutAt,
} from '../models/unitResidentModel.js';
import { buildInputError, requireReference } from '../utils/HttpError.js';

// Moves the resident in and out so that they have exactly unitIds. An absent list
// keeps its value, except that a unit that the resident leaves is no longer owned.
export async function setResidentUnits(database, resident, changes) {
  const currentUnits = await listResidentUnits(database, resident.id);
  const currentUnitIds = currentUnits.map(({ unitId }) => unitId);
  const unitIds = changes.unitIds ?? currentUnitIds;
  if (changes.ownedUnitIds?.some(id => !unitIds.includes(id))) {
    throw buildInputError({ ownedUnitIds: { code: 'invalid' } });
  }
  const ownedUnitIds =
    changes.ownedUnitIds ??
    currentUnits.filter(({ isOwner }) => isOwner).map(({ unitId }) => unitId);

  const lockedUnits = await lockUnits(database, resident, [
    ...currentUnitIds,
    ...unitIds,
  ]);
  const units = [...new Set(unitIds)].map(unitId =>
    requireReference(
      lockedUnits.find(({ id }) => id === unitId),
      'unitIds',
    ),
  );
  const removedUnitIds = currentUnitIds.filter(id => !unitIds.includes(id));

  await recordMoveOuts(database, resident.id, removedUnitIds);
  await saveResidentUnits(database, resident.id, units, ownedUnitIds);
  await refreshResidentTypes(database, resident.id);
}

// An admin may deactivate a former tenant without moving them out.
export async function hideDocumentsFromLaterResidents(database, resident) {
  const units = await listResidentUnits(database, resident.id);
  const unitIds = units.map(({ unitId }) => unitId);
  await lockUnits(database, resident, unitIds);
  await updateLastMoveOutAt(database, unitIds);
}
