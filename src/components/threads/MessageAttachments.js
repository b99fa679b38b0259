import { useTranslation } from 'react-i18next';
import IconButton from '../common/IconButton';
import PhotoGrid from '../photos/PhotoGrid';
import FileAttachment from './FileAttachment';

const SINGLE_PHOTO_SIZE = 180;
const GRID_PHOTO_SIZE = 104;

// onRetry is offered on an attachment whose upload failed.
const MessageAttachments = ({
  photos,
  files,
  palette,
  onOpenFile,
  onRetry,
}) => {
  const { t } = useTranslation('threads');

  return (
    <>
      {photos.length > 0 && (
        <PhotoGrid
          photos={photos}
          size={photos.length === 1 ? SINGLE_PHOTO_SIZE : GRID_PHOTO_SIZE}
          onRetry={onRetry}
        />
      )}
      {files.map(file => (
        <FileAttachment
          key={file.path ?? file.key}
          file={file}
          palette={palette}
          onPress={onOpenFile && (() => onOpenFile(file))}
          trailing={
            file.uploadStatus === 'failed' && (
              <IconButton
                icon="refresh"
                label={t('files.retryUpload', { name: file.name })}
                color={palette.warning}
                onPress={onRetry}
              />
            )
          }
        />
      ))}
    </>
  );
};

export default MessageAttachments;
