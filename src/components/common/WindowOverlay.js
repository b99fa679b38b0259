import { ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

// iOS only: covers the window without presenting a view controller. As in a
// Modal, the children are outside any enclosing ScrollView, and touches do not bubble.
const WindowOverlay = ({ children }) => (
  <FullWindowOverlay>
    <ScrollView.Context value={null}>
      <View
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={styles.container}
      >
        {children}
      </View>
    </ScrollView.Context>
  </FullWindowOverlay>
);

export default WindowOverlay;

const styles = StyleSheet.create({
  container: { flex: 1 },
});
