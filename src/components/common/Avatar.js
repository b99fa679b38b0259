import { StyleSheet, View } from 'react-native';
import { TONES } from '../../constants/theme';
import { formatInitials } from '../../utils/formatters';
import AppText from './AppText';
import Icon from './Icon';

// A circle with the initials of `name`, or with `icon` when there are none.
const Avatar = ({
  name,
  icon = 'account-outline',
  tone = 'info',
  size = 48,
}) => {
  const { color, backgroundColor } = TONES[tone];
  const initials = formatInitials(name ?? '');

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      {initials ? (
        <AppText
          variant={size < 44 ? 'label' : 'title'}
          color={color}
          allowFontScaling={false}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
      )}
    </View>
  );
};

export default Avatar;

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
