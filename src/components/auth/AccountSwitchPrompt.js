import { useTranslation } from 'react-i18next';
import { useUnsentCount } from '../../hooks/useOfflineQueue';
import Button from '../common/Button';
import NoteBox from '../common/NoteBox';
import AuthLayout from './AuthLayout';
import ExitButton from './ExitButton';

const AccountSwitchPrompt = ({ email, onConfirm }) => {
  const { t } = useTranslation('auth');
  const unsentCount = useUnsentCount();

  return (
    <AuthLayout
      title={t('switchAccount.title')}
      message={t('switchAccount.message', { email })}
    >
      {unsentCount > 0 && (
        <NoteBox text={t('switchAccount.unsent', { count: unsentCount })} />
      )}
      <Button label={t('switchAccount.confirm')} onPress={onConfirm} />
      <ExitButton />
    </AuthLayout>
  );
};

export default AccountSwitchPrompt;
