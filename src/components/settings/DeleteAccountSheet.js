import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '../../hooks/useAccount';
import ConfirmSheet from '../common/ConfirmSheet';
import NoteBox from '../common/NoteBox';

const DeleteAccountSheet = ({ user, onClose }) => {
  const { t } = useTranslation('settings');
  const deleteAccount = useDeleteAccount();

  return (
    <ConfirmSheet
      isDestructive
      requiresNetwork
      title={t('deleteAccount.title')}
      message={t('deleteAccount.message')}
      confirmLabel={t('deleteAccount.confirm')}
      onConfirm={() => deleteAccount.mutateAsync()}
      onClose={onClose}
    >
      <NoteBox
        title={t('deleteAccount.retainedTitle')}
        text={t('deleteAccount.retained', {
          organisation: user.organisation.name,
          name: t('common:deletedUser'),
        })}
      />
    </ConfirmSheet>
  );
};

export default DeleteAccountSheet;
