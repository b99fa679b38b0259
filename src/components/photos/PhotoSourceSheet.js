import { MAX_PHOTO_COUNT } from '@domelda/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import { useDraft } from '../../hooks/useDrafts';
import BottomSheet from '../common/BottomSheet';
import ListRow from '../common/ListRow';
import NoteBox from '../common/NoteBox';
import OverlayScope from '../common/OverlayScope';
import CameraModal from './CameraModal';
import PhotoSourceHint from './PhotoSourceHint';
import { useAddPhotos } from './useAddPhotos';

// Adds photos to a draft. Each of extraActions ({ label, icon, onPress }) opens a
// system picker. OverlayScope keeps a Modal from presenting a picker; see AppModal.
const PhotoSourceSheet = ({ draftKey, extraActions = [], onClose }) => {
  const { t } = useTranslation('photos');
  const { permissions, photos } = useDevice();
  const photoCount = useDraft(draftKey, draft => draft.photos.length);
  const addPhotos = useAddPhotos(draftKey);
  const [runAction, isRunning] = useAsyncAction(action => action());
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [hintReason, setHintReason] = useState(null);
  const isAtLimit = photoCount >= MAX_PHOTO_COUNT;

  const addPhotosAndClose = async uris => {
    await addPhotos(uris);
    onClose();
  };

  const runPicker = openPicker => {
    setIsPickerOpen(true);
    return openPicker().finally(() => setIsPickerOpen(false));
  };

  const openCamera = async () => {
    const status = await permissions.requestPermission('camera');
    if (status === 'granted') {
      setIsCameraOpen(true);
    } else {
      setHintReason(
        status === 'unavailable' ? 'cameraUnavailable' : 'cameraDenied',
      );
    }
  };

  const openLibrary = async () => {
    try {
      const localFiles = await runPicker(() =>
        photos.pickPhotos(MAX_PHOTO_COUNT - photoCount),
      );
      await addPhotosAndClose(localFiles.map(({ uri }) => uri));
    } catch (error) {
      if (error.code !== 'permission_denied') {
        throw error;
      }
      setHintReason('libraryDenied');
    }
  };

  const handleCameraUnavailable = () => {
    setIsCameraOpen(false);
    setHintReason('cameraUnavailable');
  };

  if (isPickerOpen) {
    return null;
  }
  if (isCameraOpen) {
    return (
      <CameraModal
        onUsePhoto={uri => addPhotosAndClose([uri])}
        onUnavailable={handleCameraUnavailable}
        onClose={onClose}
      />
    );
  }
  return (
    <OverlayScope>
      <BottomSheet
        title={extraActions.length > 0 ? t('addAttachment') : t('add')}
        onClose={onClose}
      >
        {isAtLimit && (
          <NoteBox text={t('errors.tooMany', { max: MAX_PHOTO_COUNT })} />
        )}
        {hintReason && <PhotoSourceHint reason={hintReason} />}
        <View>
          <ListRow
            title={t('sources.camera')}
            icon="camera-outline"
            trailing={null}
            disabled={isAtLimit || isRunning}
            onPress={() => runAction(openCamera)}
          />
          <ListRow
            title={t('sources.library')}
            icon="image-multiple-outline"
            trailing={null}
            disabled={isAtLimit || isRunning}
            onPress={() => runAction(openLibrary)}
          />
          {extraActions.map(({ label, icon, onPress }) => (
            <ListRow
              key={label}
              title={label}
              icon={icon}
              trailing={null}
              disabled={isRunning}
              onPress={() => runAction(() => runPicker(onPress).then(onClose))}
            />
          ))}
        </View>
        {isRunning && (
          <ActivityIndicator
            aria-label={t('common:states.loading')}
            color={COLORS.primary}
          />
        )}
      </BottomSheet>
    </OverlayScope>
  );
};

export default PhotoSourceSheet;
