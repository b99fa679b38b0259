import { Image } from 'react-native';

// Android sends `headers` only when `source` is an array (react-native#56905).
const ProtectedImage = ({ url, headers, ...imageProps }) => (
  <Image {...imageProps} source={[{ uri: url, headers }]} />
);

export default ProtectedImage;
