import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import i18n from '../../locales/i18n';

const DIRECTIONAL_ICON_PATTERN =
  /^(arrow-(left|right)|chevron-(left|right)|(send|share|reply)(-outline)?|logout|undo)$/;

// Decorative: the control or text beside it carries the label.
const Icon = ({ name, size = 20, color = COLORS.textSecondary, style }) => {
  const isMirrored =
    DIRECTIONAL_ICON_PATTERN.test(name) && i18n.dir() === 'rtl';

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={[isMirrored && styles.mirrored, style]}
    />
  );
};

export default Icon;

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
