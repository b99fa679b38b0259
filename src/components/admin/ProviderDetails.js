import { useTranslation } from 'react-i18next';
import { useContactActions } from '../../hooks/useContactActions';
import { getLanguageName } from '../../utils/languageNames';
import Chip from '../common/Chip';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

const ProviderDetails = ({ provider }) => {
  const { t } = useTranslation('admin');
  const { companyName, phone, email, language, active } = provider;
  const contactActions = useContactActions({ name: companyName, phone, email });

  return (
    <>
      {!active && <Chip label={t('deactivated')} />}
      <RowGroup>
        {contactActions.map(({ label, ...rowProps }) => (
          <ListRow key={label} title={label} {...rowProps} />
        ))}
        <ListRow
          icon="translate"
          title={t('providers.language')}
          subtitle={getLanguageName(language)}
        />
      </RowGroup>
    </>
  );
};

export default ProviderDetails;
