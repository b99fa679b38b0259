import { View } from 'react-native';

const PdfView = ({ uri, style }) => (
  <View style={style}>
    <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={frameStyle} />
  </View>
);

const frameStyle = { flex: 1, width: '100%', border: 0 };

export default PdfView;
