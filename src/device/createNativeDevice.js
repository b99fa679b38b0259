import CameraView from './CameraView';
import * as clipboard from './clipboard';
import DatePicker from './DatePicker';
import * as documents from './documents';
import * as files from './files';
import * as keychain from './keychain';
import * as links from './links';
import * as locale from './locale';
import { createNetwork } from './network';
import OptionPicker from './OptionPicker';
import PdfView from './PdfView';
import * as permissions from './permissions';
import * as photos from './photos';
import ProtectedImage from './ProtectedImage';
import { createStorage } from './storage';

// No push vendor is configured. docs/phone-app.md describes how to add one.
async function getPushToken() {
  return null;
}

export function createNativeDevice({ apiUrl }) {
  return {
    clipboard,
    documents,
    files,
    keychain,
    links,
    locale,
    network: createNetwork(apiUrl),
    permissions,
    photos,
    storage: createStorage(),
    getPushToken,
    components: {
      CameraView,
      DatePicker,
      OptionPicker,
      PdfView,
      ProtectedImage,
    },
  };
}
