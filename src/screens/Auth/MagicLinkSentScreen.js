import { useTranslation } from 'react-i18next';
import AuthLayout from '../../components/auth/AuthLayout';
import ExitButton from '../../components/auth/ExitButton';
import Button from '../../components/common/Button';
import NoteBox from '../../components/common/NoteBox';
import { showSuccessToast } from '../../components/common/toast';
import { useRequestMagicLink } from '../../hooks/useSession';

const MagicLinkSentScreen = ({ route }) => {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const requestMagicLink = useRequestMagicLink();

  const handleResend = async () => {
    await requestMagicLink.mutateAsync({ email });
    showSuccessToast(t('linkSent.resent'));
  };

  return (
    <AuthLayout
      title={t('linkSent.title')}
      message={t('linkSent.message', { email })}
    >
      <NoteBox text={t('linkSent.forgottenPassword')} />
      <Button
        requiresNetwork
        label={t('linkSent.resend')}
        onPress={handleResend}
      />
      <ExitButton />
    </AuthLayout>
  );
};

export default MagicLinkSentScreen;
