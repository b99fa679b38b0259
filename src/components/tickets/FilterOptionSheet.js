import { View } from 'react-native';
import BottomSheet from '../common/BottomSheet';
import OptionRow from '../common/OptionRow';

// Applies an option with one tap. The first row, allLabel, selects undefined.
const FilterOptionSheet = ({
  title,
  allLabel,
  options,
  value,
  onSelect,
  onClose,
}) => (
  <BottomSheet title={title} onClose={onClose}>
    <View role="radiogroup" aria-label={title}>
      {[{ label: allLabel }, ...options].map(option => (
        <OptionRow
          key={option.label}
          title={option.label}
          isSelected={option.value === value}
          onPress={() => {
            onSelect(option.value);
            onClose();
          }}
        />
      ))}
    </View>
  </BottomSheet>
);

export default FilterOptionSheet;
