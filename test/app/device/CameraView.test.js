import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState } from 'react-native';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import CameraView from '../../../src/device/CameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  usePhotoOutput: jest.fn(),
}));

function renderCameraView() {
  const capturePhotoToFile = jest.fn();
  const onUnavailable = jest.fn();
  const cameraRef = createRef();
  usePhotoOutput.mockReturnValue({ capturePhotoToFile });
  render(<CameraView ref={cameraRef} onUnavailable={onUnavailable} />);
  return {
    camera: screen.UNSAFE_getByType(Camera),
    cameraRef,
    capturePhotoToFile,
    onUnavailable,
  };
}

test('takePhoto converts the file path to a file URI', async () => {
  const { cameraRef, capturePhotoToFile } = renderCameraView();
  capturePhotoToFile.mockResolvedValue({ filePath: '/cache/photo 1.jpg' });

  expect(await cameraRef.current.takePhoto()).toBe(
    'file:///cache/photo%201.jpg',
  );
});

test('takePhoto rejects when the capture fails', async () => {
  const { cameraRef, capturePhotoToFile } = renderCameraView();
  capturePhotoToFile.mockRejectedValue(new Error('Camera is closed'));

  await expect(cameraRef.current.takePhoto()).rejects.toThrow(
    'Camera is closed',
  );
});

test('a missing camera calls onUnavailable', () => {
  const { camera, onUnavailable } = renderCameraView();

  fireEvent(
    camera,
    'error',
    new Error('No CameraDevice exists at position "back"!'),
  );

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test.each([
  ['active', true],
  ['background', false],
])('the app state %s sets isActive to %s', (appState, expectedIsActive) => {
  const { camera } = renderCameraView();
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  AppState.currentState = appState;
  act(() => emitChange(appState));

  expect(camera.props.isActive).toBe(expectedIsActive);
});
