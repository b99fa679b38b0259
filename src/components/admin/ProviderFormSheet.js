import { createProviderSchema } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useSession';
import { useSheetForm } from '../../hooks/useSheetForm';
import FormSheet from '../common/FormSheet';
import FormTextField from '../common/FormTextField';
import ContactFields from './ContactFields';
import EngineLanguageField from './EngineLanguageField';

// Without `provider`, the form starts empty. The schema splits `trades` at commas.
const ProviderFormSheet = ({ provider, onSave, onClose }) => {
  const { t } = useTranslation('admin');
  const { organisation } = useCurrentUser();
  const form = useSheetForm({
    schema: createProviderSchema,
    initialValues: {
      companyName: provider?.companyName ?? '',
      trades: provider?.trades.join(', ') ?? '',
      email: provider?.email ?? '',
      phone: provider?.phone ?? '',
      language: provider?.language ?? organisation.managerLanguage,
    },
    onSave,
    onClose,
  });

  return (
    <FormSheet
      form={form}
      title={provider ? t('providers.edit') : t('providers.add')}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="companyName"
        type="name"
        label={t('providers.companyName')}
      />
      <FormTextField
        form={form}
        name="trades"
        label={t('providers.trades')}
        hint={t('providers.tradesHint')}
      />
      <ContactFields form={form} />
      <EngineLanguageField
        form={form}
        name="language"
        label={t('providers.language')}
      />
    </FormSheet>
  );
};

export default ProviderFormSheet;
