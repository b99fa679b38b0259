import { OPEN_TICKET_STATUSES } from '@domelda/domain';
import {
  deleteDirectoryRow,
  hasRows,
  updateDirectoryRow,
} from '../models/directoryModel.js';
import { archiveUnits, hasCurrentResidents } from '../models/unitModel.js';
import { HttpError } from '../utils/HttpError.js';

// Deletes a property or unit with its unitIds, or archives them if tickets or
// documents refer to them. The caller holds the locks on those rows.
export async function deleteOrArchiveLocation(
  database,
  { tableName, id, unitIds, ticketConditions },
) {
  if (
    await hasRows(database, 'tickets', {
      ...ticketConditions,
      status: OPEN_TICKET_STATUSES,
    })
  ) {
    throw new HttpError('has_open_tickets', `id ${id} has open tickets`);
  }
  if (await hasCurrentResidents(database, unitIds)) {
    throw new HttpError('has_residents', `id ${id} has current residents`);
  }

  const isReferenced =
    (await hasRows(database, 'tickets', ticketConditions)) ||
    (await hasRows(database, 'documents', { scopeId: [id, ...unitIds] }));
  if (isReferenced) {
    await archiveUnits(database, unitIds);
    await updateDirectoryRow(database, tableName, {
      id,
      archivedAt: new Date(),
    });
  } else {
    await deleteDirectoryRow(database, tableName, id);
  }
}
