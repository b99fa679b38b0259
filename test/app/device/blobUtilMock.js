// react-native-blob-util on Node's file system. Where iOS and Android differ,
// each function rejects in the cases in which either platform does.
import { constants, existsSync, statSync } from 'node:fs';
import { copyFile, link, mkdir, readdir, rm } from 'node:fs/promises';

export default {
  config: jest.fn(),
  ios: { excludeFromBackupKey: jest.fn() },
  fs: {
    dirs: {},
    exists: async path => existsSync(path),
    isDir: async path => existsSync(path) && statSync(path).isDirectory(),
    ls: path => readdir(path),
    unlink: path => rm(path, { recursive: true }),
    cp: (source, destination) =>
      copyFile(source, destination, constants.COPYFILE_EXCL),
    async mv(source, destination) {
      // Unlike rename, link rejects when the destination exists.
      await link(source, destination);
      await rm(source);
    },
    async mkdir(path) {
      const firstCreatedDirectory = await mkdir(path, { recursive: true });
      if (firstCreatedDirectory === undefined) {
        throw new Error(`Directory ${path} already exists`);
      }
    },
  },
};
