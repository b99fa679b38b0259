import { createFakeComponents } from './fakeDeviceComponents';
import { createFakeFiles } from './fakeDeviceFiles';

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

function unwrapResult(result) {
  if (result instanceof Error) {
    throw result;
  }
  return result;
}

/**
 * Returns an in-memory device with the interface of createNativeDevice, and
 * `controls` for tests. Rendering the app again with the same device simulates
 * a restart: storage, keychain and stored files are kept.
 */
export function createFakeDevice({
  token = null,
  languageTags = ['en-GB'],
  initialUrl = null,
  isOnline = true,
  isRightToLeft = false,
  hasCamera = true,
  pushToken = null,
} = {}) {
  const state = {
    token,
    initialUrl,
    isOnline,
    isRightToLeft,
    isStorageFull: false,
    clipboardText: null,
    nextPhotos: [],
    nextDocument: null,
    restartCount: 0,
    settingsOpenCount: 0,
  };
  const permissionsByName = {
    camera: { status: 'denied', requestResult: 'granted' },
    notifications: { status: 'denied', requestResult: 'granted' },
  };
  const storageItems = new Map();
  const networkListeners = new Set();
  const urlListeners = new Set();
  const openedUrls = [];

  function assertOnline() {
    if (!state.isOnline) {
      throw new TypeError('Network request failed');
    }
  }

  function assertStorageAvailable() {
    if (state.isStorageFull) {
      throw new Error('No space left on device');
    }
  }

  const { files, fileControls } = createFakeFiles({
    assertOnline,
    assertStorageAvailable,
  });
  const { createPhoto, readBytes } = fileControls;

  return {
    clipboard: {
      copyText(text) {
        state.clipboardText = text;
      },
    },
    documents: {
      async pickDocument() {
        const result = state.nextDocument;
        state.nextDocument = null;
        return unwrapResult(result);
      },
    },
    files,
    keychain: {
      getToken: async () => state.token,
      async setToken(newToken) {
        state.token = newToken;
      },
      async clearToken() {
        state.token = null;
      },
    },
    links: {
      getInitialUrl: async () => state.initialUrl,
      addUrlListener: listener => addListener(urlListeners, listener),
      async openUrl(url) {
        openedUrls.push(url);
      },
    },
    locale: {
      getLanguageTags: () => languageTags,
      isLayoutRightToLeft: () => state.isRightToLeft,
      async setLayoutDirection(newIsRightToLeft) {
        if (newIsRightToLeft !== state.isRightToLeft) {
          state.isRightToLeft = newIsRightToLeft;
          state.restartCount += 1;
        }
      },
    },
    network: {
      addStatusListener(listener) {
        listener(state.isOnline);
        return addListener(networkListeners, listener);
      },
    },
    permissions: {
      checkPermission: async name => permissionsByName[name].status,
      async requestPermission(name) {
        const permission = permissionsByName[name];
        if (permission.status === 'denied') {
          permission.status = permission.requestResult;
        }
        return permission.status;
      },
      async openSettings() {
        state.settingsOpenCount += 1;
      },
    },
    photos: {
      async pickPhotos(maxCount) {
        const result = state.nextPhotos;
        state.nextPhotos = [];
        return unwrapResult(result).slice(0, maxCount);
      },
      async compressPhoto(uri) {
        assertStorageAvailable();
        return createPhoto({ bytes: readBytes(uri) });
      },
    },
    storage: {
      getItem: async key => storageItems.get(key) ?? null,
      async setItem(key, text) {
        assertStorageAvailable();
        storageItems.set(key, text);
      },
      async removeItem(key) {
        storageItems.delete(key);
      },
      getAllKeys: async () => [...storageItems.keys()],
    },
    getPushToken: async () => pushToken,
    components: createFakeComponents({ hasCamera, createPhoto }),

    controls: {
      ...fileControls,
      isOnline: () => state.isOnline,
      setOnline(newIsOnline) {
        state.isOnline = newIsOnline;
        networkListeners.forEach(listener => listener(newIsOnline));
      },
      setStorageFull(isStorageFull) {
        state.isStorageFull = isStorageFull;
      },
      // The next call of the picker returns `result`, or rejects if it is an Error.
      setNextPhotos(result) {
        state.nextPhotos = result;
      },
      setNextDocument(result) {
        state.nextDocument = result;
      },
      // requestResult is the user's choice in the prompt that 'denied' allows.
      setPermission(name, status, requestResult = status) {
        permissionsByName[name] = { status, requestResult };
      },
      setInitialUrl(url) {
        state.initialUrl = url;
      },
      openLink(url) {
        urlListeners.forEach(listener => listener(url));
      },
      getOpenedUrls: () => [...openedUrls],
      getClipboardText: () => state.clipboardText,
      getRestartCount: () => state.restartCount,
      getSettingsOpenCount: () => state.settingsOpenCount,
    },
  };
}
