import { AppRegistry, StyleSheet, View } from 'react-native';
import App from '../../App';
import { browserDevice } from './device/browserDevice';
import { consumeLaunchPath } from './device/links';

const rootElement = document.getElementById('root');
const direction = browserDevice.locale.isLayoutRightToLeft() ? 'rtl' : 'ltr';

// react-native-web resolves `start` and `end` styles from the nearest `dir` prop.
const Preview = () => (
  <View dir={direction} style={styles.container}>
    <App device={browserDevice} apiUrl={rootElement.dataset.apiUrl} />
  </View>
);

const styles = StyleSheet.create({ container: { flex: 1 } });

// A Modal is mounted outside rootElement and inherits the document's direction.
document.dir = direction;
consumeLaunchPath();
AppRegistry.registerComponent('Preview', () => Preview);
AppRegistry.runApplication('Preview', { rootTag: rootElement });
