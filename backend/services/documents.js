import { buildSearchText } from '@domelda/domain';
import { lockDirectoryRow } from '../models/directoryModel.js';
import {
  deleteVisibleDocument,
  insertDocument,
} from '../models/documentModel.js';
import { lockVisibleMedia, setMediaRetained } from '../models/mediaModel.js';
import { requireRecord, requireReference } from '../utils/HttpError.js';
import { createIdempotently, runUnitOfWork } from './unitOfWork.js';

const TABLE_NAMES_BY_SCOPE = { property: 'properties', unit: 'units' };

// scopeId has no foreign key; the lock keeps its row from being deleted before the commit.
async function lockScopeId(database, user, { scope, scopeId }) {
  if (scope === 'org') {
    return null;
  }
  const row = await lockDirectoryRow(
    database,
    user,
    TABLE_NAMES_BY_SCOPE[scope],
    scopeId,
  );
  return requireReference(row, 'scopeId').id;
}

export function createDocument(context, user, input) {
  const ownerFields = { orgId: user.orgId, uploadedBy: user.id };
  return createIdempotently(
    context,
    { tableName: 'documents', id: input.id, ownerFields },
    async ({ database }) => {
      const [media] = await lockVisibleMedia(database, user, [input.fileKey]);
      requireReference(media, 'fileKey');
      await insertDocument(database, {
        ...input,
        ...ownerFields,
        scopeId: await lockScopeId(database, user, input),
        searchText: buildSearchText(input.title, media.fileName),
      });
    },
  );
}

export function deleteDocument(context, user, id) {
  return runUnitOfWork(context, async ({ database }) => {
    const { fileKey } = requireRecord(
      await deleteVisibleDocument(database, user, id),
      'Document',
    );
    // Makes the cleanup job check again whether any record holds the file.
    await setMediaRetained(database, [fileKey], false);
  });
}
