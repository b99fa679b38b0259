import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { ignoreError } from '../asyncTasks';
import { hasSeveralPages, keepFirstPage } from './listPages';

// Increment when a query key or a record changes shape; the old cache is dropped.
const CACHE_FORMAT_VERSION = '1';
// Android reads about 2 MB an entry, and a UTF-16 code unit takes up to 3 bytes.
const MAX_CACHE_LENGTH = 600_000;
const SAVE_DELAY_MS = 500;

const DEHYDRATE_OPTIONS = {
  // The default would drop a query's data after one failed refetch.
  shouldDehydrateQuery: query => query.state.data !== undefined,
  serializeData: data => (hasSeveralPages(data) ? keepFirstPage(data) : data),
};
const SETTLED_STATE = {
  status: 'success',
  error: null,
  fetchFailureReason: null,
};

// Keeps the most recently updated queries that fit into MAX_CACHE_LENGTH.
function serializeCache({ clientState, ...metadata }) {
  const newestFirst = clientState.queries
    .map(query => ({ ...query, state: { ...query.state, ...SETTLED_STATE } }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      queries.push(query);
      remainingLength -= length;
    }
  }
  return JSON.stringify({
    ...metadata,
    clientState: { queries, mutations: [] },
  });
}

export function createCachePersistence({ queryClient, storage, storageKey }) {
  const options = {
    queryClient,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: DEHYDRATE_OPTIONS,
    persister: createAsyncStoragePersister({
      storage,
      key: storageKey,
      serialize: serializeCache,
      // Its throttle cannot be cancelled, and would write after a sign-out.
      throttleTime: 0,
    }),
  };
  let lastSave = Promise.resolve();
  let saveTimer = null;
  let unsubscribeFunctions = [];

  function savePendingChanges() {
    if (saveTimer !== null) {
      clearTimeout(saveTimer);
      saveTimer = null;
      const save = persistQueryClientSave(options);
      lastSave = lastSave.then(() => save);
    }
  }

  function scheduleSave({ type }) {
    if (type === 'updated' || type === 'removed') {
      saveTimer ??= setTimeout(savePendingChanges, SAVE_DELAY_MS);
    }
  }

  return {
    // The library removes a cache that it cannot read; the app starts without it.
    restoreCache: () => persistQueryClientRestore(options).catch(ignoreError),

    startSaving() {
      unsubscribeFunctions = [
        queryClient.getQueryCache().subscribe(scheduleSave),
        // Timers do not run in the background, where the app may be killed.
        focusManager.subscribe(savePendingChanges),
      ];
    },

    // Reads the cache synchronously, and resolves after the last write.
    stopSaving() {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      savePendingChanges();
      return lastSave;
    },
  };
}
