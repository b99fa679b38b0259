import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useDraftActions } from '../../hooks/useDrafts';
import IconButton from '../common/IconButton';
import PhotoGrid from '../photos/PhotoGrid';
import FileAttachment from './FileAttachment';

const PHOTO_SIZE = 72;

const DraftAttachments = ({ threadId, photos, files }) => {
  const { t } = useTranslation('threads');
  const { updateDraft } = useDraftActions();

  const handleRemove = attachment =>
    updateDraft(threadId, draft => ({
      photos: draft.photos.filter(photo => photo !== attachment),
      files: draft.files.filter(file => file !== attachment),
    }));

  if (photos.length === 0 && files.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {photos.length > 0 && (
        <PhotoGrid photos={photos} size={PHOTO_SIZE} onRemove={handleRemove} />
      )}
      {files.map(file => (
        <FileAttachment
          key={file.path ?? file.key}
          file={file}
          style={styles.file}
          trailing={
            <IconButton
              icon="close"
              label={t('files.remove', { name: file.name })}
              onPress={() => handleRemove(file)}
            />
          }
        />
      ))}
    </ScrollView>
  );
};

export default DraftAttachments;

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.sm },
  file: { width: 230 },
});
