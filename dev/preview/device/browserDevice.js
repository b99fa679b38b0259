import CameraView from './components/CameraView';
import DatePicker from './components/DatePicker';
import OptionPicker from './components/OptionPicker';
import PdfView from './components/PdfView';
import ProtectedImage from './components/ProtectedImage';
import { files } from './files';
import { links } from './links';
import { locale } from './locale';
import { network } from './network';
import { permissions } from './permissions';
import { documents, photos } from './pickers';
import { keychain, storage } from './storage';

export const browserDevice = {
  storage,
  keychain,
  network,
  locale,
  links,
  permissions,
  photos,
  documents,
  files,
  clipboard: { copyText: text => navigator.clipboard.writeText(text) },
  getPushToken: async () => 'browser-preview',
  components: { CameraView, PdfView, ProtectedImage, DatePicker, OptionPicker },
};
