import { MAX_PAGE_SIZE } from '@domelda/domain';
import { matchQuery } from '@tanstack/react-query';
import { listDocuments } from './api/documentApi';
import { createSerialExecutor, ignoreError } from './asyncTasks';
import { queryKeys } from './cache/queryKeys';
import { addDeviceStatusListener, isOnlineInForeground } from './deviceStatus';

async function fetchVisibleIds(http) {
  const visibleIds = new Set();
  let cursor = null;
  do {
    const page = await listDocuments(http, { cursor, limit: MAX_PAGE_SIZE });
    page.items.forEach(({ id }) => visibleIds.add(id));
    cursor = page.nextCursor;
  } while (cursor);
  return visibleIds;
}

function isDocumentListResponse({ action, query }) {
  return (
    action?.type === 'success' &&
    matchQuery({ queryKey: queryKeys.documents.lists }, query)
  );
}

/**
 * Removes the saved documents that the server no longer lists for this user:
 * now, when the app comes online or to the foreground, and after each fetch of
 * a document list. Returns a function that stops it.
 */
export function startSavedDocumentSync({
  http,
  queryClient,
  savedDocumentStore,
}) {
  const runSerially = createSerialExecutor();

  async function removeRevokedDocuments() {
    // Read before the request, whose response may predate a newer document.
    const savedDocuments = savedDocumentStore.getDocuments();
    if (savedDocuments.length === 0 || !isOnlineInForeground()) {
      return;
    }
    const visibleIds = await fetchVisibleIds(http);
    for (const document of savedDocuments) {
      if (!visibleIds.has(document.id)) {
        await savedDocumentStore.removeDocument(document);
      }
    }
  }

  // A failed request removes nothing; the next sync repeats it.
  function syncDocuments() {
    runSerially(removeRevokedDocuments).catch(ignoreError);
  }

  const removeStatusListener = addDeviceStatusListener(syncDocuments);
  const removeCacheListener = queryClient.getQueryCache().subscribe(event => {
    if (isDocumentListResponse(event)) {
      syncDocuments();
    }
  });
  syncDocuments();

  return function stopSync() {
    removeStatusListener();
    removeCacheListener();
  };
}
