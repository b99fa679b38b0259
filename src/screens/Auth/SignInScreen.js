import { loginSchema, requestMagicLinkSchema } from '@domelda/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import AuthLayout from '../../components/auth/AuthLayout';
import LanguageButton from '../../components/auth/LanguageButton';
import FormTextField from '../../components/common/FormTextField';
import NoteBox from '../../components/common/NoteBox';
import SubmitButton from '../../components/common/SubmitButton';
import TextField from '../../components/common/TextField';
import { useForm } from '../../hooks/useForm';
import {
  useIsSessionExpired,
  useRequestMagicLink,
  useSignIn,
} from '../../hooks/useSession';

const APP_NAME = 'Domelda';

// The e-mail field belongs to two forms, because a magic link needs no password.
const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation('auth');
  const isSessionExpired = useIsSessionExpired();
  const signIn = useSignIn();
  const requestMagicLink = useRequestMagicLink();
  const passwordRef = useRef(null);

  const passwordForm = useForm({
    schema: loginSchema,
    initialValues: { email: '', password: '' },
    onSubmit: values => signIn.mutateAsync(values),
  });
  const linkForm = useForm({
    schema: requestMagicLinkSchema,
    initialValues: { email: '' },
    onSubmit: async ({ email }) => {
      await requestMagicLink.mutateAsync({ email });
      navigation.navigate('MagicLinkSent', { email });
    },
  });

  const handleChangeEmail = email => {
    passwordForm.setFieldValue('email', email);
    linkForm.setFieldValue('email', email);
  };

  return (
    <AuthLayout
      title={APP_NAME}
      titleVariant="brand"
      message={t('signIn.tagline')}
    >
      {isSessionExpired && <NoteBox text={t('signIn.sessionExpired')} />}
      <TextField
        type="email"
        label={t('signIn.email')}
        value={passwordForm.values.email}
        error={
          passwordForm.getFieldError('email') ?? linkForm.getFieldError('email')
        }
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={handleChangeEmail}
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <FormTextField
        ref={passwordRef}
        form={passwordForm}
        name="password"
        type="password"
        label={t('signIn.password')}
        enterKeyHint="go"
        onSubmitEditing={passwordForm.submitForm}
      />
      <SubmitButton
        form={passwordForm}
        label={t('signIn.submit')}
        requiresNetwork={false}
      />
      <SubmitButton
        form={linkForm}
        variant="secondary"
        label={t('signIn.requestLink')}
        requiresNetwork={false}
      />
      <LanguageButton />
    </AuthLayout>
  );
};

export default SignInScreen;
