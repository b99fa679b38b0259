import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

const TextLink = ({
  label,
  variant = 'label',
  color = COLORS.link,
  style,
  ...touchableProps
}) => (
  <Touchable style={[styles.link, style]} {...touchableProps}>
    <AppText variant={variant} weight="bold" color={color}>
      {label}
    </AppText>
  </Touchable>
);

export default TextLink;

const styles = StyleSheet.create({
  link: { flexShrink: 1, justifyContent: 'center' },
});
