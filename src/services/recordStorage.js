import { ApiError, throwStorageFullError } from './ApiError';
import { createSerialExecutor } from './asyncTasks';

export async function listStorageKeys(storage, namespace) {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(`${namespace}/`));
}

/**
 * Stores each record as `{ version, record }` under `<namespace>/<id>`. With a
 * key per record, no entry nears Android's size limit, a damaged record affects
 * no other, and a removal needs no free space. Writes run in call order.
 */
export function createRecordStorage({ storage, namespace, version }) {
  const runSerially = createSerialExecutor();
  let isClosed = false;

  async function runWrite(write) {
    if (isClosed) {
      const message = `Record storage for namespace ${namespace} is closed`;
      throw new ApiError({ code: 'aborted', message });
    }
    await runSerially(write).catch(throwStorageFullError);
  }

  function getKey(id) {
    return `${namespace}/${id}`;
  }

  // Returns null for a record that is absent, damaged or of another version.
  // It stays in storage, for a release that can read it.
  async function loadRecord(id) {
    const text = await storage.getItem(getKey(id));
    try {
      const envelope = JSON.parse(text);
      return envelope?.version === version ? envelope.record : null;
    } catch {
      return null;
    }
  }

  return {
    loadRecord,

    async loadRecordsById() {
      const keys = await listStorageKeys(storage, namespace);
      const ids = keys.map(key => key.slice(namespace.length + 1));
      const pairs = await Promise.all(
        ids.map(async id => [id, await loadRecord(id)]),
      );
      return Object.fromEntries(pairs.filter(([, record]) => record));
    },

    saveRecord(id, record) {
      const text = JSON.stringify({ version, record });
      return runWrite(() => storage.setItem(getKey(id), text));
    },

    removeRecord: id => runWrite(() => storage.removeItem(getKey(id))),

    // Refuses further writes, and resolves when the earlier ones have settled.
    close() {
      isClosed = true;
      return runSerially(() => {});
    },
  };
}
