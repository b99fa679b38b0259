import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import AccountSwitchGuard from '../../components/auth/AccountSwitchGuard';
import AuthLayout from '../../components/auth/AuthLayout';
import ExitButton from '../../components/auth/ExitButton';
import ExpiredLink from '../../components/auth/ExpiredLink';
import { useExitOnSuccess } from '../../components/auth/useExitOnSuccess';
import Button from '../../components/common/Button';
import { COLORS } from '../../constants/theme';
import { useAcceptMagicLink } from '../../hooks/useSession';
import { getErrorText } from '../../utils/errorText';

const MagicLinkProgress = ({ token }) => {
  const { t } = useTranslation('auth');
  const acceptMagicLink = useAcceptMagicLink();
  const { mutate, error } = acceptMagicLink;

  useExitOnSuccess(acceptMagicLink);
  useEffect(() => {
    mutate({ token });
  }, [mutate, token]);

  if (!error) {
    return (
      <AuthLayout title={t('magicLink.title')}>
        <ActivityIndicator aria-hidden size="large" color={COLORS.primary} />
      </AuthLayout>
    );
  }
  if (error.code === 'invalid_link') {
    return <ExpiredLink message={t('magicLink.expired')} />;
  }
  return (
    <AuthLayout title={t('magicLink.failed')} message={getErrorText(error)}>
      <Button
        label={t('common:actions.retry')}
        onPress={() => mutate({ token })}
      />
      <ExitButton />
    </AuthLayout>
  );
};

const MagicLinkScreen = ({ route }) => (
  <AccountSwitchGuard>
    <MagicLinkProgress token={route.params.token} />
  </AccountSwitchGuard>
);

export default MagicLinkScreen;
