import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import Pill from './Pill';

// Spans the screen's width and brings its own margin, so pills scroll to the edge.
// A row of tabs keeps its active pill in view.
const PillRow = ({ pills, style }) => {
  const scrollViewRef = useRef(null);
  const [rowWidth, setRowWidth] = useState(0);
  const [centersByKey, setCentersByKey] = useState({});
  const isToolbar = pills.some(pill => pill.hasMenu);
  const activeCenter = centersByKey[pills.find(pill => pill.isActive)?.key];

  useEffect(() => {
    if (!isToolbar && activeCenter && rowWidth) {
      scrollViewRef.current.scrollTo({
        x: Math.max(0, activeCenter - rowWidth / 2),
      });
    }
  }, [activeCenter, isToolbar, rowWidth]);

  const storeCenter = (key, { x, width }) =>
    setCentersByKey(centers => ({ ...centers, [key]: x + width / 2 }));

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="pill-row"
      horizontal
      role={isToolbar ? 'toolbar' : 'tablist'}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
      onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
    >
      {pills.map(({ key, ...pillProps }) => (
        <Pill
          key={key}
          onLayout={event => storeCenter(key, event.nativeEvent.layout)}
          {...pillProps}
        />
      ))}
    </ScrollView>
  );
};

export default PillRow;

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginTop: SPACING.sm },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
