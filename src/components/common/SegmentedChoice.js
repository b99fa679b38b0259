import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Field from './Field';
import Row from './Row';
import Touchable from './Touchable';

const SegmentedChoice = ({
  options,
  value,
  onChange,
  disabled,
  ...fieldProps
}) => (
  <Field {...fieldProps}>
    <Row role="radiogroup" aria-label={fieldProps.label}>
      {options.map(option => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              options.length % 2 === 0 && styles.halfWidth,
              isChecked && styles.checked,
            ]}
          >
            <AppText
              variant="small"
              weight="semiBold"
              color={isChecked ? COLORS.onPrimary : COLORS.text}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  </Field>
);

export default SegmentedChoice;

const styles = StyleSheet.create({
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  halfWidth: { minWidth: '48%' },
  checked: { borderColor: COLORS.primary, backgroundColor: COLORS.primary },
});
