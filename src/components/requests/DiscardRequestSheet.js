import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../common/ConfirmSheet';

// For a draft and for a failed queue entry.
const DiscardRequestSheet = ({ onConfirm, onClose }) => {
  const { t } = useTranslation('requests');

  return (
    <ConfirmSheet
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
};

export default DiscardRequestSheet;
