import { useIsFocused } from '@react-navigation/native';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLORS, MAX_FONT_SCALES, RADII, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Gradient from '../common/Gradient';
import Icon from '../common/Icon';
import ScrollContent from '../common/ScrollContent';

const AuthLayout = ({ title, titleVariant = 'display', message, children }) => {
  const isFocused = useIsFocused();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar barStyle="dark-content" />}
      <SafeAreaView style={styles.screen}>
        <ScrollContent contentContainerStyle={styles.content}>
          <View style={styles.logo}>
            <Gradient />
            <Icon name="home-city" size={36} color={COLORS.onPrimary} />
          </View>
          <View style={styles.introduction}>
            <AppText
              role="heading"
              variant={titleVariant}
              maxFontSizeMultiplier={MAX_FONT_SCALES.regular}
            >
              {title}
            </AppText>
            {Boolean(message) && (
              <AppText color={COLORS.textSecondary}>{message}</AppText>
            )}
          </View>
          {children}
        </ScrollContent>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

export default AuthLayout;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.surface },
  content: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 14,
    paddingHorizontal: SPACING.xl,
  },
  logo: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.bubble,
  },
  introduction: { gap: SPACING.sm, marginBottom: SPACING.md },
});
