import Pdf from 'react-native-pdf';

const FIT_POLICY_WIDTH = 0;

// `uri` is a local file from files.getFileUri, so the library caches nothing.
const PdfView = ({ uri, onError, style }) => (
  <Pdf
    source={{ uri }}
    fitPolicy={FIT_POLICY_WIDTH}
    trustAllCerts={false}
    onError={onError}
    style={style}
  />
);

export default PdfView;
