import { useTranslation } from 'react-i18next';
import SegmentedChoice from '../common/SegmentedChoice';

const ResidentTypeChoice = choiceProps => {
  const { t } = useTranslation('admin');

  return (
    <SegmentedChoice
      label={t('residents.type')}
      options={[
        { value: 'tenant', label: t('common:partyType.tenant') },
        { value: 'owner', label: t('common:partyType.owner') },
      ]}
      {...choiceProps}
    />
  );
};

export default ResidentTypeChoice;
