import {
  mkdir,
  mkdtemp,
  open,
  readdir,
  rename,
  rm,
  stat,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';

const SHARD_NAME_LENGTH = 2;

async function syncPath(path) {
  const fileHandle = await open(path);
  try {
    await fileHandle.sync();
  } finally {
    await fileHandle.close();
  }
}

function deleteDirectory(path) {
  return rm(path, { recursive: true, force: true });
}

// A key's variants are the files of <mediaDirectory>/<shard>/<key>/. They are written
// to a staging directory on the same file system, which one rename then publishes.
export function createDirectoryMediaStore({ mediaDirectory }) {
  const stagingRoot = join(mediaDirectory, 'staging');

  function getKeyDirectory(key) {
    return join(mediaDirectory, key.slice(0, SHARD_NAME_LENGTH), key);
  }

  function getFilePath(key, variant) {
    return join(getKeyDirectory(key), variant);
  }

  return {
    getFilePath,

    // The directory's name starts with its creation time in milliseconds.
    async createStagingDirectory() {
      await mkdir(stagingRoot, { recursive: true });
      return mkdtemp(join(stagingRoot, `${Date.now()}-`));
    },

    // Resolves once the files and their directory entries are on disk.
    async commitStagingDirectory(stagingDirectory, key) {
      const variants = await readdir(stagingDirectory);
      const filePaths = variants.map(name => join(stagingDirectory, name));
      await Promise.all([...filePaths, stagingDirectory].map(syncPath));

      const shardDirectory = dirname(getKeyDirectory(key));
      await mkdir(shardDirectory, { recursive: true });
      await rename(stagingDirectory, getKeyDirectory(key));
      await Promise.all([shardDirectory, mediaDirectory].map(syncPath));
    },

    deleteStagingDirectory: deleteDirectory,

    async deleteStagingDirectoriesBefore(cutoffMs) {
      await mkdir(stagingRoot, { recursive: true });
      for (const name of await readdir(stagingRoot)) {
        if (Number.parseInt(name, 10) < cutoffMs) {
          await deleteDirectory(join(stagingRoot, name));
        }
      }
    },

    async openFile(key, variant) {
      const path = getFilePath(key, variant);
      const { size } = await stat(path);
      const fileHandle = await open(path);
      return { stream: fileHandle.createReadStream(), sizeBytes: size };
    },

    deleteFiles(key) {
      return deleteDirectory(getKeyDirectory(key));
    },
  };
}
