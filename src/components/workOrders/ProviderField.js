import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PickerField from '../common/PickerField';
import ProviderPickerSheet from './ProviderPickerSheet';
import { formatProviderDetail } from './workOrderTexts';

const ProviderField = ({ provider, error, onSelect, onOpenDirectory }) => {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <PickerField
        label={t('partyType.provider')}
        valueText={provider?.companyName}
        detail={provider && formatProviderDetail(provider)}
        error={error}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ProviderPickerSheet
          selectedId={provider?.id}
          onSelect={onSelect}
          onOpenDirectory={onOpenDirectory}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
};

export default ProviderField;
