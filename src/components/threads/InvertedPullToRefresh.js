import { Platform, StyleSheet } from 'react-native';
import PullToRefresh from '../common/PullToRefresh';

// Only on Android does a ScrollView move its transform to the refresh control.
// Elsewhere it keeps the transform, and a second one would undo the inversion.
const InvertedPullToRefresh = ({ style, ...controlProps }) => (
  <PullToRefresh
    style={Platform.OS === 'android' ? style : style && styles.fill}
    {...controlProps}
  />
);

export default InvertedPullToRefresh;

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
