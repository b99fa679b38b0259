import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useDevice } from '../../hooks/useDevice';
import Button from '../common/Button';
import FontScaleLimit from '../common/FontScaleLimit';
import { showWarningToast } from '../common/toast';
import FullScreenModal from './FullScreenModal';
import ShutterButton from './ShutterButton';

// Requires the camera permission.
const CameraModal = ({ onUsePhoto, onUnavailable, onClose }) => {
  const { t } = useTranslation('photos');
  const { CameraView } = useDevice().components;
  const cameraRef = useRef(null);
  const [photoUri, setPhotoUri] = useState(null);

  const takePhoto = async () => {
    try {
      setPhotoUri(await cameraRef.current.takePhoto());
    } catch {
      showWarningToast(t('camera.failed'));
    }
  };

  const footer = photoUri ? (
    <FontScaleLimit>
      <Button
        variant="secondary"
        label={t('camera.retake')}
        onPress={() => setPhotoUri(null)}
        style={styles.fill}
      />
      <Button
        label={t('camera.use')}
        onPress={() => onUsePhoto(photoUri)}
        style={styles.fill}
      />
    </FontScaleLimit>
  ) : (
    <ShutterButton onPress={takePhoto} />
  );

  return (
    <FullScreenModal
      title={t('camera.title')}
      footer={footer}
      onClose={onClose}
    >
      {photoUri ? (
        <Image
          alt={t('camera.preview')}
          source={{ uri: photoUri }}
          resizeMode="contain"
          style={styles.fill}
        />
      ) : (
        <CameraView
          ref={cameraRef}
          onUnavailable={onUnavailable}
          style={styles.fill}
        />
      )}
    </FullScreenModal>
  );
};

export default CameraModal;

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
