import { selectDirectoryRows } from './directoryModel.js';

export function listResidentUnits(database, userId) {
  return database('unitResidents')
    .where({ userId })
    .select('unitId', 'isOwner');
}

// Serializes move-ins, move-outs and the deletion of a unit. The order avoids a deadlock.
export function lockUnits(database, resident, unitIds) {
  return selectDirectoryRows(database, resident, 'units')
    .whereIn('id', unitIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .select('id', 'lastMoveOutAt');
}

// Whoever joins one of the units from now on does not see its earlier documents.
export function updateLastMoveOutAt(database, unitIds) {
  return database('units')
    .whereIn('id', unitIds)
    .update({ lastMoveOutAt: database.fn.now() });
}

export async function recordMoveOuts(database, userId, unitIds) {
  await database('unitResidents')
    .where({ userId })
    .whereIn('unitId', unitIds)
    .delete();
  await updateLastMoveOutAt(database, unitIds);
}

// A unit that the resident already has keeps its documentsVisibleFrom.
export async function saveResidentUnits(database, userId, units, ownedUnitIds) {
  if (units.length === 0) {
    return;
  }
  const rows = units.map(({ id, lastMoveOutAt }) => ({
    userId,
    unitId: id,
    isOwner: ownedUnitIds.includes(id),
    documentsVisibleFrom: lastMoveOutAt,
  }));
  await database('unitResidents')
    .insert(rows)
    .onConflict(['userId', 'unitId'])
    .merge(['isOwner']);
}
