import {
  MAX_DOCUMENT_BYTES,
  MAX_FILE_COUNT,
  PDF_MIME_TYPE,
} from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { useStoreAttachment } from '../../hooks/useAttachments';
import { useDevice } from '../../hooks/useDevice';
import { useDraftActions } from '../../hooks/useDrafts';
import { formatFileSize } from '../../utils/formatters';
import { showWarningToast } from '../common/toast';

// Returns pickPdf(), which adds the chosen file to the thread's draft. It
// rejects with the code `storage_full`.
export function usePdfPicker(threadId) {
  const { t } = useTranslation('threads');
  const { documents } = useDevice();
  const { getDraft, updateDraft } = useDraftActions();
  const storeAttachment = useStoreAttachment();

  return async function pickPdf() {
    if (getDraft(threadId).files.length >= MAX_FILE_COUNT) {
      showWarningToast(t('composer.tooManyFiles', { max: MAX_FILE_COUNT }));
      return;
    }
    const localFile = await documents.pickDocument([PDF_MIME_TYPE]);
    if (!localFile) {
      return;
    }
    if (localFile.sizeBytes > MAX_DOCUMENT_BYTES) {
      showWarningToast(
        t('files.tooLarge', { maxSize: formatFileSize(MAX_DOCUMENT_BYTES) }),
      );
      return;
    }
    const file = await storeAttachment(localFile);
    updateDraft(threadId, ({ files }) => ({ files: [...files, file] }));
  };
}
