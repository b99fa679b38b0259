import { MS_PER_DAY } from '@domelda/domain';
import {
  deleteUnreferencedMedia,
  lockUnretainedKeys,
  setMediaRetained,
} from '../models/mediaModel.js';
import { runUnitOfWork } from '../services/unitOfWork.js';

const UNREFERENCED_MEDIA_TTL_MS = 30 * MS_PER_DAY;
// Far longer than a request can last, so no upload in progress is affected.
const STAGING_TTL_MS = 60 * 60 * 1000;
const BATCH_SIZE = 100;

function deleteExpiredMedia(context) {
  return runUnitOfWork(context, async ({ database, jobs }) => {
    const createdBefore = new Date(Date.now() - UNREFERENCED_MEDIA_TTL_MS);
    // Locking is a statement of its own, so that the next one sees every
    // record that was committed before the locks were taken.
    const keys = await lockUnretainedKeys(database, createdBefore, BATCH_SIZE);
    const deletedKeys = await deleteUnreferencedMedia(database, keys);
    await setMediaRetained(database, keys, true);

    if (deletedKeys.length > 0) {
      jobs.push({ name: 'deleteMediaFiles', payload: { keys: deletedKeys } });
    }
    if (keys.length === BATCH_SIZE) {
      jobs.push({ name: 'deleteExpiredMedia', payload: {} });
    }
  });
}

async function deleteMediaFiles({ mediaStore }, { keys }) {
  for (const key of keys) {
    await mediaStore.deleteFiles(key);
  }
}

// A process that is killed during an upload leaves its staging directory behind.
function deleteAbandonedUploads({ mediaStore }) {
  return mediaStore.deleteStagingDirectoriesBefore(Date.now() - STAGING_TTL_MS);
}

export const mediaJobs = {
  tasks: { deleteExpiredMedia, deleteMediaFiles, deleteAbandonedUploads },
  schedules: [
    { task: 'deleteExpiredMedia', match: '40 * * * *' },
    { task: 'deleteAbandonedUploads', match: '45 * * * *' },
  ],
};
