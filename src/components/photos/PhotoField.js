import { MAX_PHOTO_COUNT } from '@domelda/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useDraft, useDraftActions } from '../../hooks/useDrafts';
import Button from '../common/Button';
import Field from '../common/Field';
import PhotoGrid from './PhotoGrid';
import PhotoSourceSheet from './PhotoSourceSheet';

const THUMBNAIL_SIZE = 88;

// A form field for the photos of a draft.
const PhotoField = ({ draftKey }) => {
  const { t } = useTranslation('photos');
  const photos = useDraft(draftKey, draft => draft.photos);
  const { updateDraft } = useDraftActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isAtLimit = photos.length >= MAX_PHOTO_COUNT;
  const hint = isAtLimit
    ? t('errors.tooMany', { max: MAX_PHOTO_COUNT })
    : t('field.hint', { max: MAX_PHOTO_COUNT });

  const removePhoto = removedPhoto =>
    updateDraft(draftKey, {
      photos: photos.filter(photo => photo !== removedPhoto),
    });

  return (
    <Field label={t('field.label')} hint={hint}>
      <PhotoGrid photos={photos} size={THUMBNAIL_SIZE} onRemove={removePhoto} />
      {!isAtLimit && (
        <Button
          variant="secondary"
          icon="camera-plus-outline"
          label={t('add')}
          onPress={() => setIsSheetOpen(true)}
          style={photos.length > 0 && styles.buttonUnderPhotos}
        />
      )}
      {isSheetOpen && (
        <PhotoSourceSheet
          draftKey={draftKey}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
};

export default PhotoField;

const styles = StyleSheet.create({
  buttonUnderPhotos: { marginTop: SPACING.sm },
});
