import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useDevice';
import ConfirmSheet from './ConfirmSheet';

// The platform's picker for a short list. It needs at least one option.
const OptionSheet = ({ title, options, value, onSelect, ...sheetProps }) => {
  const { t } = useTranslation();
  const { OptionPicker } = useDevice().components;
  const initialOption =
    options.find(option => option.value === value) ?? options[0];
  const [draftValue, setDraftValue] = useState(initialOption.value);

  return (
    <ConfirmSheet
      title={title}
      confirmLabel={t('actions.done')}
      onConfirm={() => onSelect(draftValue)}
      {...sheetProps}
    >
      <OptionPicker
        accessibilityLabel={title}
        options={options}
        value={draftValue}
        onChange={setDraftValue}
      />
    </ConfirmSheet>
  );
};

export default OptionSheet;
