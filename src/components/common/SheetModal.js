import { useEffect, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, CONTENT_COLUMN, RADII, SPACING } from '../../constants/theme';
import { useIsModalPresented } from '../../hooks/useIsModalPresented';
import AppModal from './AppModal';

const SLIDE_DURATION_MS = 160;
const SLIDE_DISTANCE = 80;

const SheetModal = ({ label, isFullHeight, onRequestClose, children }) => {
  const insets = useSafeAreaInsets();
  const isPresented = useIsModalPresented();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    if (isPresented) {
      Animated.timing(translateY, {
        toValue: 0,
        duration: SLIDE_DURATION_MS,
        useNativeDriver: false,
      }).start();
    }
    return () => translateY.stopAnimation();
  }, [isPresented, translateY]);

  return (
    <AppModal
      isTransparent
      label={label}
      isVisible={isPresented}
      onRequestClose={onRequestClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onRequestClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onRequestClose}
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </AppModal>
  );
};

export default SheetModal;

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: COLORS.backdrop,
  },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
  },
  fullHeight: { flex: 1 },
});
