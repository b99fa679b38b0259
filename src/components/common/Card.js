import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING } from '../../constants/theme';
import Touchable from './Touchable';

const Card = ({ style, ...containerProps }) => {
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...containerProps} />;
};

export default Card;

const styles = StyleSheet.create({
  card: {
    ...SHADOWS.card,
    gap: 6,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
  },
});
