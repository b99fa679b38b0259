import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

// The line under a text: "10:15 · From Italian", followed by `link`.
const MessageCaption = ({ icon, text, color, link }) => {
  if (!text && !link) {
    return null;
  }
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={12} color={color} />}
      {Boolean(text) && (
        <AppText variant="caption" color={color} style={styles.text}>
          {text}
        </AppText>
      )}
      {link}
    </View>
  );
};

export default MessageCaption;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  text: { flexShrink: 1, marginEnd: SPACING.xs },
});
