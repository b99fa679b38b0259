import {
  acceptInviteSchema,
  ENGINE_LANGUAGES,
  PASSWORD_LENGTH,
} from '@domelda/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import AccountSwitchGuard from '../../components/auth/AccountSwitchGuard';
import AuthLayout from '../../components/auth/AuthLayout';
import ExitButton from '../../components/auth/ExitButton';
import ExpiredLink from '../../components/auth/ExpiredLink';
import { useExitOnSuccess } from '../../components/auth/useExitOnSuccess';
import FormTextField from '../../components/common/FormTextField';
import LanguageField from '../../components/common/LanguageField';
import SubmitButton from '../../components/common/SubmitButton';
import { useDevice } from '../../hooks/useDevice';
import { useForm } from '../../hooks/useForm';
import { useAcceptInvite } from '../../hooks/useSession';
import {
  displayLanguage,
  restoreLanguage,
  useLanguageStore,
} from '../../stores/languageStore';

// inviteLanguage is set when the admin chose a language for the invited user.
const InviteForm = ({ token, inviteLanguage }) => {
  const { t } = useTranslation('auth');
  const { language } = useLanguageStore();
  const acceptInvite = useAcceptInvite();
  const form = useForm({
    schema: acceptInviteSchema,
    initialValues: { password: '' },
    onSubmit: ({ password }) =>
      acceptInvite.mutateAsync({ token, password, language }),
  });

  useExitOnSuccess(acceptInvite);

  useEffect(() => {
    if (ENGINE_LANGUAGES.includes(inviteLanguage)) {
      displayLanguage(inviteLanguage);
    }
  }, [inviteLanguage]);

  if (form.submitError?.code === 'invalid_link') {
    return <ExpiredLink message={t('invite.expired')} />;
  }
  return (
    <AuthLayout title={t('invite.title')} message={t('invite.message')}>
      <LanguageField value={language} onChange={displayLanguage} />
      <FormTextField
        form={form}
        name="password"
        type="newPassword"
        label={t('invite.password')}
        hint={t('invite.passwordHint', { count: PASSWORD_LENGTH.min })}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={t('invite.submit')} />
      <ExitButton />
    </AuthLayout>
  );
};

// The form only displays the chosen language, because a change of direction
// restarts the app and would lose the token. Leaving reverts that choice.
const AcceptInviteScreen = ({ navigation, route }) => {
  const device = useDevice();

  useEffect(
    () => navigation.addListener('beforeRemove', () => restoreLanguage(device)),
    [device, navigation],
  );

  return (
    <AccountSwitchGuard>
      <InviteForm
        token={route.params.token}
        inviteLanguage={route.params.language}
      />
    </AccountSwitchGuard>
  );
};

export default AcceptInviteScreen;
