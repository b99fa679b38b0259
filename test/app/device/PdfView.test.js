import { render, screen } from '@testing-library/react-native';
import PdfView from '../../../src/device/PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

const FILE_URI = 'file:///documents/1.pdf';

test('opens the file with certificate validation enabled', () => {
  render(<PdfView uri={FILE_URI} />);

  expect(screen.root.props).toMatchObject({
    source: { uri: FILE_URI },
    trustAllCerts: false,
  });
});

test('a corrupt file calls onError', () => {
  const onError = jest.fn();
  render(<PdfView uri={FILE_URI} onError={onError} />);

  screen.root.props.onError(new Error('Load pdf failed'));

  expect(onError).toHaveBeenCalledTimes(1);
});
