import Clipboard from '@react-native-clipboard/clipboard';
import { copyText } from '../../../src/device/clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));

test('copyText writes the text to the clipboard', () => {
  copyText('Lindenweg 4');

  expect(Clipboard.setString).toHaveBeenCalledWith('Lindenweg 4');
});
