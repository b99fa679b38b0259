import { useTranslation } from 'react-i18next';
import { useUnsentCount } from '../../hooks/useOfflineQueue';
import { useSignOut } from '../../hooks/useSession';
import ConfirmSheet from '../common/ConfirmSheet';
import NoteBox from '../common/NoteBox';

const SignOutSheet = ({ onClose }) => {
  const { t } = useTranslation('settings');
  const signOut = useSignOut();
  const unsentCount = useUnsentCount();
  const hasUnsentEntries = unsentCount > 0;

  return (
    <ConfirmSheet
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.confirm')}
      isDestructive={hasUnsentEntries}
      onConfirm={() => signOut.mutateAsync()}
      onClose={onClose}
    >
      {hasUnsentEntries && (
        <NoteBox text={t('signOut.unsent', { count: unsentCount })} />
      )}
    </ConfirmSheet>
  );
};

export default SignOutSheet;
