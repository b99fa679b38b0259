import { updateOrganisationSchema } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import EngineLanguageField from '../../components/admin/EngineLanguageField';
import DiscardGuard from '../../components/common/DiscardGuard';
import FormTextField from '../../components/common/FormTextField';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import SubmitButton from '../../components/common/SubmitButton';
import { showSuccessToast } from '../../components/common/toast';
import { useForm } from '../../hooks/useForm';
import { useUpdateOrganisation } from '../../hooks/useOrganisation';
import { useCurrentUser } from '../../hooks/useSession';

const OrganisationScreen = ({ navigation }) => {
  const { t } = useTranslation('admin');
  const { organisation } = useCurrentUser();
  const updateOrganisation = useUpdateOrganisation();
  const form = useForm({
    schema: updateOrganisationSchema,
    initialValues: {
      name: organisation.name,
      managerLanguage: organisation.managerLanguage,
      longRunnerDays: String(organisation.longRunnerDays),
      emergencyPhone: organisation.emergencyPhone ?? '',
      privacyUrl: organisation.privacyUrl ?? '',
      imprintUrl: organisation.imprintUrl ?? '',
    },
    onSubmit: async values => {
      await updateOrganisation.mutateAsync(values);
      showSuccessToast(t('saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('organisation.title')}
      footer={<SubmitButton form={form} />}
    >
      <ScrollContent>
        <FormTextField
          form={form}
          name="name"
          type="name"
          label={t('fields.name')}
        />
        <EngineLanguageField
          form={form}
          name="managerLanguage"
          label={t('organisation.managerLanguage')}
          hint={t('organisation.managerLanguageHint')}
        />
        <FormTextField
          form={form}
          name="longRunnerDays"
          type="integer"
          label={t('organisation.longRunnerDays')}
          hint={t('organisation.longRunnerDaysHint')}
        />
        <FormTextField
          form={form}
          name="emergencyPhone"
          type="phone"
          label={t('organisation.emergencyPhone')}
          hint={t('organisation.emergencyPhoneHint')}
        />
        <FormTextField
          form={form}
          name="privacyUrl"
          type="url"
          label={t('organisation.privacyUrl')}
        />
        <FormTextField
          form={form}
          name="imprintUrl"
          type="url"
          label={t('organisation.imprintUrl')}
          hint={t('organisation.linksHint')}
        />
      </ScrollContent>
      <DiscardGuard form={form} />
    </Screen>
  );
};

export default OrganisationScreen;
