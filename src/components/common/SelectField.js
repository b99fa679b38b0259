import { useState } from 'react';
import OptionSheet from './OptionSheet';
import PickerField from './PickerField';

const SelectField = ({ label, options, value, onChange, ...fieldProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  return (
    <>
      <PickerField
        label={label}
        valueText={selectedOption?.label}
        detail={selectedOption?.detail}
        disabled={options.length === 0}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default SelectField;
