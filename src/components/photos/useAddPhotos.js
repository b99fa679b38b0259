import { MAX_PHOTO_BYTES, MAX_PHOTO_COUNT } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { useStoreAttachment } from '../../hooks/useAttachments';
import { useDevice } from '../../hooks/useDevice';
import { useDraftActions } from '../../hooks/useDrafts';
import { formatFileSize } from '../../utils/formatters';
import { showWarningToast } from '../common/toast';

// Returns addPhotos(uris), which compresses each image and adds it to the draft.
// A refused image shows a toast and does not stop the others.
export function useAddPhotos(draftKey) {
  const { t } = useTranslation('photos');
  const { compressPhoto } = useDevice().photos;
  const { getDraft, updateDraft } = useDraftActions();
  const storeAttachment = useStoreAttachment();

  const addPhoto = async uri => {
    const compressedPhoto = await compressPhoto(uri);
    if (compressedPhoto.sizeBytes > MAX_PHOTO_BYTES) {
      const maxSize = formatFileSize(MAX_PHOTO_BYTES);
      showWarningToast(t('errors.tooLarge', { maxSize }));
      return;
    }
    const storedPhoto = await storeAttachment(compressedPhoto);
    const { photos } = getDraft(draftKey);
    if (photos.length >= MAX_PHOTO_COUNT) {
      showWarningToast(t('errors.tooMany', { max: MAX_PHOTO_COUNT }));
      return;
    }
    updateDraft(draftKey, { photos: [...photos, storedPhoto] });
  };

  return async function addPhotos(uris) {
    // Sequential, because each decoded image takes tens of megabytes.
    for (const uri of uris) {
      // compressPhoto rejects alike for a corrupt image and a full disk.
      await addPhoto(uri).catch(() => showWarningToast(t('errors.notSaved')));
    }
  };
}
