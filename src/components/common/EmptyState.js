import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

// `action` holds the props of a Button.
const EmptyState = ({ icon, title, message, action }) => (
  <View style={styles.container}>
    <Icon name={icon} size={64} color={COLORS.primary} />
    <AppText role="heading" variant="heading" style={styles.text}>
      {title}
    </AppText>
    {Boolean(message) && (
      <AppText color={COLORS.textSecondary} style={styles.text}>
        {message}
      </AppText>
    )}
    {action && <Button style={styles.action} {...action} />}
  </View>
);

export default EmptyState;

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  text: { maxWidth: 400, textAlign: 'center' },
  action: { minWidth: 200, maxWidth: '100%', marginTop: SPACING.md },
});
