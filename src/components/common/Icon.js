// The native projects ship the font; the default entry would bundle a second copy.
// eslint-disable-next-line import/no-unresolved -- the resolver does not read `exports`
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import { getTextDirection } from '../../utils/textDirection';

const DIRECTIONAL_ICON_PATTERN =
  /^(arrow-(left|right)|chevron-(left|right)|(send|share|reply)(-outline)?|logout|undo)$/;

// Decorative: the control or text beside it carries the label.
const Icon = ({ name, size = 20, color = COLORS.textSecondary }) => {
  const isMirrored =
    DIRECTIONAL_ICON_PATTERN.test(name) && getTextDirection() === 'rtl';

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={isMirrored && styles.mirrored}
    />
  );
};

export default Icon;

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
