import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Field from './Field';
import Icon from './Icon';
import { inputStyles } from './inputStyles';
import Touchable from './Touchable';

// Looks like an input and shows the chosen value; onPress opens its picker.
const PickerField = ({
  label,
  valueText,
  detail,
  placeholder,
  icon,
  hint,
  error,
  style,
  ...touchableProps
}) => {
  const { t } = useTranslation();
  const text = valueText || (placeholder ?? t('actions.choose'));

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={[label, text, detail].filter(Boolean).join(', ')}
        style={[inputStyles.frame, error && inputStyles.invalid]}
        {...touchableProps}
      >
        {icon && <Icon name={icon} size={18} color={COLORS.text} />}
        <View style={styles.texts}>
          <AppText
            weight={detail ? 'bold' : 'regular'}
            color={valueText ? COLORS.text : COLORS.placeholder}
          >
            {text}
          </AppText>
          {Boolean(detail) && (
            <AppText variant="caption" color={COLORS.textSecondary}>
              {detail}
            </AppText>
          )}
        </View>
        <Icon name="chevron-down" size={22} color={COLORS.text} />
      </Touchable>
    </Field>
  );
};

export default PickerField;

const styles = StyleSheet.create({
  texts: { flex: 1, paddingVertical: SPACING.md },
});
