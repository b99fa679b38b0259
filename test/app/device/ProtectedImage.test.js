import { render, screen } from '@testing-library/react-native';
import ProtectedImage from '../../../src/device/ProtectedImage';

test('passes the headers in an array source, which Android requires', () => {
  const url = 'https://domelda.example.org/media/1';
  const headers = { Authorization: 'Bearer token-1' };

  render(
    <ProtectedImage url={url} headers={headers} accessibilityLabel="Photo" />,
  );

  expect(screen.getByLabelText('Photo')).toHaveProp('source', [
    { uri: url, headers },
  ]);
});
