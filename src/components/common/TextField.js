import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, FONTS, SPACING, TYPOGRAPHY } from '../../constants/theme';
import AppTextInput from './AppTextInput';
import Field from './Field';
import Icon from './Icon';
import IconButton from './IconButton';
import { inputStyles } from './inputStyles';

const VERBATIM_PROPS = { autoCapitalize: 'none', autoCorrect: false };

const INPUT_PROPS_BY_TYPE = {
  email: { ...VERBATIM_PROPS, inputMode: 'email' },
  url: { ...VERBATIM_PROPS, inputMode: 'url' },
  search: { ...VERBATIM_PROPS, enterKeyHint: 'search' },
  password: { ...VERBATIM_PROPS, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM_PROPS, autoComplete: 'new-password' },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric' },
  name: { autoCapitalize: 'words', autoCorrect: false },
};

// `action` holds the props of an IconButton at the end of the input.
const TextField = ({
  label,
  hint,
  error,
  type,
  icon,
  action,
  multiline = false,
  style,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = type === 'password' || type === 'newPassword';
  const revealAction = {
    icon: isRevealed ? 'eye-off-outline' : 'eye-outline',
    label: isRevealed ? t('password.hide') : t('password.show'),
    onPress: () => setIsRevealed(!isRevealed),
  };
  const trailingAction = isPassword ? revealAction : action;

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View
        style={[
          inputStyles.frame,
          isFocused && inputStyles.focused,
          error && inputStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={18} color={COLORS.placeholder} />}
        <AppTextInput
          aria-label={label}
          multiline={multiline}
          secureTextEntry={isPassword && !isRevealed}
          placeholderTextColor={COLORS.placeholder}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, multiline && styles.multiline]}
          {...INPUT_PROPS_BY_TYPE[type]}
          {...inputProps}
        />
        {trailingAction && (
          <IconButton style={styles.action} {...trailingAction} />
        )}
      </View>
    </Field>
  );
};

export default TextField;

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: COLORS.text,
  },
  multiline: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
  action: { marginEnd: -SPACING.md },
});
