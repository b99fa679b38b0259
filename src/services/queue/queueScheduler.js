import { onlineManager } from '@tanstack/react-query';
import { getRetryDelayMs } from '../asyncTasks';

// A new ticket starts its own thread, so it waits for no other entry.
function getPartitionKey(entry) {
  return entry.threadId ?? entry.id;
}

/**
 * Decides when each entry is attempted: one at a time per thread, oldest first,
 * with backoff. `sendEntry(entry)` makes one attempt and removes a sent entry.
 */
export function createQueueScheduler({ queueStore, sendEntry }) {
  const sendingPartitionKeys = new Set();
  const retryTimersByEntryId = new Map();
  const failureCountsByEntryId = new Map();
  let isClosed = false;

  function scheduleRetry(entryId) {
    const failureCount = (failureCountsByEntryId.get(entryId) ?? 0) + 1;
    failureCountsByEntryId.set(entryId, failureCount);
    const timer = setTimeout(() => {
      retryTimersByEntryId.delete(entryId);
      sendDueEntries();
    }, getRetryDelayMs(failureCount));
    retryTimersByEntryId.set(entryId, timer);
  }

  function resetBackoff() {
    retryTimersByEntryId.forEach(timer => clearTimeout(timer));
    retryTimersByEntryId.clear();
    failureCountsByEntryId.clear();
  }

  function handleFailure(entryId, { isRetryable, status, code, fields }) {
    // A 401 ends the session; the entry stays pending for the next sign-in.
    if (isRetryable || status === 401) {
      scheduleRetry(entryId);
      return;
    }
    queueStore.updateEntry(entryId, {
      status: 'failed',
      error: { status, code, fields },
    });
  }

  async function attemptEntry(entry) {
    const partitionKey = getPartitionKey(entry);
    sendingPartitionKeys.add(partitionKey);
    try {
      await sendEntry(entry);
    } catch (error) {
      if (!isClosed) {
        handleFailure(entry.id, error);
      }
    }
    sendingPartitionKeys.delete(partitionKey);
    sendDueEntries();
  }

  function sendDueEntries() {
    if (isClosed || !onlineManager.isOnline()) {
      return;
    }
    const blockedPartitionKeys = new Set(sendingPartitionKeys);
    const { entries } = queueStore.getState();
    for (const entry of entries.filter(({ status }) => status === 'pending')) {
      const partitionKey = getPartitionKey(entry);
      const isDue =
        !blockedPartitionKeys.has(partitionKey) &&
        !retryTimersByEntryId.has(entry.id);
      blockedPartitionKeys.add(partitionKey);
      if (isDue) {
        attemptEntry(entry);
      }
    }
  }

  return {
    // Attempts every thread's next entry now, whatever its backoff.
    flushQueue() {
      resetBackoff();
      sendDueEntries();
    },

    close() {
      isClosed = true;
      resetBackoff();
    },
  };
}
