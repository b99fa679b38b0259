import { OPEN_WORK_ORDER_STATUSES } from '@domelda/domain';
import {
  deleteDirectoryRow,
  hasRows,
  updateDirectoryRow,
} from '../models/directoryModel.js';
import { deactivateProviderUsers } from '../models/providerModel.js';
import { HttpError } from '../utils/HttpError.js';
import { revokeUserAccess } from './accessRevocation.js';
import {
  changeDirectoryRecord,
  createDirectoryRecord,
  saveDirectoryRecord,
} from './directoryRecords.js';
import { queueLanguageChange } from './translationQueue.js';

const tableName = 'providers';

export function createProvider(context, user, input) {
  const fields = { trades: [], language: user.managerLanguage, ...input };
  return createDirectoryRecord(context, user, { tableName, fields });
}

export function updateProvider(context, user, id, changes) {
  return changeDirectoryRecord(
    context,
    user,
    { tableName, id },
    async (unitOfWork, provider) => {
      await saveDirectoryRecord(unitOfWork.database, tableName, {
        ...provider,
        ...changes,
      });
      if (changes.language && changes.language !== provider.language) {
        queueLanguageChange(unitOfWork, { providerId: id });
      }
      if (changes.active === false) {
        await revokeUserAccess(unitOfWork, { providerId: id });
      }
    },
  );
}

// Deactivating the users frees their e-mail addresses for new accounts.
async function archiveProvider(unitOfWork, id) {
  const { database } = unitOfWork;
  await updateDirectoryRow(database, tableName, {
    id,
    active: false,
    archivedAt: new Date(),
  });
  await deactivateProviderUsers(database, id);
  await revokeUserAccess(unitOfWork, { providerId: id });
}

async function deleteOrArchiveProvider(unitOfWork, { id: providerId }) {
  const { database } = unitOfWork;
  if (
    await hasRows(database, 'workOrders', {
      providerId,
      status: OPEN_WORK_ORDER_STATUSES,
    })
  ) {
    throw new HttpError(
      'has_open_work_orders',
      `id ${providerId} has open work orders`,
    );
  }

  const isReferenced =
    (await hasRows(database, 'workOrders', { providerId })) ||
    (await hasRows(database, 'users', { providerId }));
  if (isReferenced) {
    await archiveProvider(unitOfWork, providerId);
  } else {
    await deleteDirectoryRow(database, tableName, providerId);
  }
}

export function deleteProvider(context, user, id) {
  return changeDirectoryRecord(
    context,
    user,
    { tableName, id },
    deleteOrArchiveProvider,
  );
}
