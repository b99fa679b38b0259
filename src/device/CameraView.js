import { useImperativeHandle, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import { convertPathToUri } from './filePaths';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppInForeground() {
  return AppState.currentState !== 'background';
}

// Requires the camera permission. Calls onUnavailable when the device has no
// back camera or the capture session fails.
const CameraView = ({ ref, onUnavailable, style }) => {
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const isActive = useSyncExternalStore(subscribeToAppState, isAppInForeground);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({}, {});
        return convertPathToUri(filePath);
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={onUnavailable}
      style={style}
    />
  );
};

export default CameraView;
