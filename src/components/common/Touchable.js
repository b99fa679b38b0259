import { Pressable, StyleSheet } from 'react-native';
import { OPACITY, SIZES } from '../../constants/theme';

// The base of every control: a role, the minimum target size and pressed feedback.
const Touchable = ({ role = 'button', disabled, style, ...pressableProps }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

export default Touchable;

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
