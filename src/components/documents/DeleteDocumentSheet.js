import { useTranslation } from 'react-i18next';
import { useDeleteDocument } from '../../hooks/useDocuments';
import ConfirmSheet from '../common/ConfirmSheet';

const DeleteDocumentSheet = ({ document, onClose }) => {
  const { t } = useTranslation('documents');
  const deleteDocument = useDeleteDocument();

  return (
    <ConfirmSheet
      isDestructive
      requiresNetwork
      title={t('delete.title')}
      message={t('delete.message', { title: document.title })}
      confirmLabel={t('common:actions.delete')}
      onConfirm={() => deleteDocument.mutateAsync(document.id)}
      onClose={onClose}
    />
  );
};

export default DeleteDocumentSheet;
