import Clipboard from '@react-native-clipboard/clipboard';

export function copyText(text) {
  Clipboard.setString(text);
}
