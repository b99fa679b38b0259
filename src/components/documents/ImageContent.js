import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import PhotoPage from '../photos/PhotoPage';

const ImageContent = ({ path }) => {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });

  return (
    <View
      testID="image-content"
      style={styles.container}
      onLayout={event => setLayout(event.nativeEvent.layout)}
    >
      <PhotoPage photo={{ path }} width={width} height={height} />
    </View>
  );
};

export default ImageContent;

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: COLORS.viewer },
});
