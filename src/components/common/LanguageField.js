import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getNativeLanguageName } from '../../utils/languageNames';
import LanguageSheet from './LanguageSheet';
import PickerField from './PickerField';

const LanguageField = ({
  label,
  languages,
  value,
  onChange,
  ...fieldProps
}) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        icon="translate"
        label={label ?? t('language.label')}
        valueText={value && getNativeLanguageName(value)}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <LanguageSheet
          title={label}
          languages={languages}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default LanguageField;
