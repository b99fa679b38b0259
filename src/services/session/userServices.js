import { createDraftStore } from '../../stores/draftStore';
import { createQueueStore } from '../../stores/queueStore';
import { createSavedDocumentStore } from '../../stores/savedDocumentStore';
import { ignoreError } from '../asyncTasks';
import { createAttachmentFiles } from '../attachmentFiles';
import { createCachePersistence } from '../cache/cachePersistence';
import { createMessageCache } from '../cache/messageCache';
import { addDeviceStatusListener } from '../deviceStatus';
import { createFileDownloads } from '../fileDownloads';
import { createHttpClient } from '../httpClient';
import { createOfflineQueue } from '../queue/offlineQueue';
import { startSavedDocumentSync } from '../savedDocumentSync';
import { createSocketClient } from '../socketClient';
import { createPushTokenSync, watchAccount } from './accountSync';
import { getCacheStorageKey, getUserNamespace } from './userData';

/**
 * Builds the services of one sign-in. Each is bound to `token` and to the
 * namespace of `user`, so none can read or send another user's data.
 */
export function createUserServices({
  device,
  apiUrl,
  queryClient,
  token,
  user,
  onUserChange,
  onUnauthorized,
}) {
  const { storage, files } = device;
  const namespace = getUserNamespace(user.id);
  const http = createHttpClient({ apiUrl, token, onUnauthorized });
  const messageCache = createMessageCache({ http, queryClient });
  const syncPushToken = createPushTokenSync({ device, http });
  const cachePersistence = createCachePersistence({
    queryClient,
    storage,
    storageKey: getCacheStorageKey(user.id),
  });
  const queueStore = createQueueStore({
    storage,
    namespace: `${namespace}/queue`,
  });
  const draftStore = createDraftStore({
    storage,
    namespace: `${namespace}/drafts`,
  });
  const savedDocumentStore = createSavedDocumentStore({
    storage,
    files,
    http,
    namespace: `${namespace}/documents`,
  });
  const temporaryDownloads = createFileDownloads({
    files,
    http,
    directory: `${namespace}/downloads`,
  });
  const attachmentFiles = createAttachmentFiles({
    files,
    http,
    directory: `${namespace}/attachments`,
    getOwners: () => [
      ...queueStore.getState().entries,
      ...Object.values(draftStore.getState().draftsByKey),
    ],
  });
  const offlineQueue = createOfflineQueue({
    http,
    queryClient,
    messageCache,
    queueStore,
    draftStore,
    attachmentFiles,
  });
  const socketClient = createSocketClient({
    apiUrl,
    token,
    queryClient,
    messageCache,
    onUnauthorized,
    onConnect() {
      offlineQueue.flushQueue();
      // A failed registration is repeated on the next connection.
      syncPushToken().catch(ignoreError);
    },
  });
  let unsubscribeFunctions = [];

  function applyDeviceStatus() {
    socketClient.updateConnection();
    offlineQueue.flushQueue();
  }

  return {
    http,
    messageCache,
    queueStore,
    draftStore,
    savedDocumentStore,
    temporaryDownloads,
    attachmentFiles,
    offlineQueue,
    socketClient,

    // Reads from the device only, so it finishes without a network.
    async loadStoredData() {
      await Promise.all([queueStore.loadEntries(), draftStore.loadDrafts()]);
      await Promise.all([
        cachePersistence.restoreCache(),
        savedDocumentStore.loadDocuments(),
        temporaryDownloads.clearDirectory().catch(ignoreError),
        attachmentFiles.deleteUnreferencedFiles().catch(ignoreError),
      ]);
    },

    startServices() {
      cachePersistence.startSaving();
      unsubscribeFunctions = [
        watchAccount({ http, queryClient, user, onUserChange }),
        startSavedDocumentSync({ http, queryClient, savedDocumentStore }),
        addDeviceStatusListener(applyDeviceStatus),
      ];
      applyDeviceStatus();
    },

    // Stops all activity synchronously, and resolves after the last write.
    stopServices() {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      offlineQueue.close();
      socketClient.close();
      http.close();
      temporaryDownloads.close();
      const lastWrites = [
        cachePersistence.stopSaving(),
        queueStore.close(),
        draftStore.close(),
        savedDocumentStore.close(),
      ];
      queryClient.clear();
      return Promise.all(lastWrites);
    },
  };
}
