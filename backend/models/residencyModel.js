// Returns { displayName, language, unitIds, residentType } of an active resident of
// the ticket's property, or null. residentType is the relation to the ticket's unit;
// for a resident of other units it is 'owner' if they own one of those.
export async function findResidency(
  database,
  residentId,
  { orgId, propertyId, unitId },
) {
  const rows = await database('unitResidents')
    .join('units', 'units.id', 'unitResidents.unitId')
    .join('users', 'users.id', 'unitResidents.userId')
    .where({
      'users.id': residentId,
      'users.orgId': orgId,
      'users.active': true,
      'units.propertyId': propertyId,
    })
    .select('unitId', 'isOwner', 'displayName', 'language');
  if (rows.length === 0) {
    return null;
  }
  const isOwner =
    rows.find(row => row.unitId === unitId)?.isOwner ??
    rows.some(row => row.isOwner);
  return {
    displayName: rows[0].displayName,
    language: rows[0].language,
    unitIds: rows.map(row => row.unitId),
    residentType: isOwner ? 'owner' : 'tenant',
  };
}

// A thread keeps its residentType when the resident has left the property.
export async function refreshResidentTypes(database, residentId) {
  const threads = await database('threads')
    .join('tickets', 'tickets.id', 'threads.ticketId')
    .where({ residentId })
    .whereNot({ status: 'closed' })
    .select('threads.id', 'threads.orgId', 'propertyId', 'unitId');
  for (const thread of threads) {
    const residency = await findResidency(database, residentId, thread);
    if (residency) {
      await database('threads')
        .where({ id: thread.id })
        .update({ residentType: residency.residentType });
    }
  }
}
