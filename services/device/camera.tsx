import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useImperativeHandle, useRef, type ComponentType, type ReactElement, type Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** Halves the file size of quality 1 without blurring vowel points. */
const JPEG_QUALITY = 0.9;

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary JPEG file. Call it only after `onReady`. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  /** Shows the system prompt only while the system allows it; otherwise resolves to the stored answer. */
  requestPermission(): Promise<'granted' | 'denied'>;
  openSystemSettings(): Promise<void>;
  /** Holds the back camera while it is mounted. Mount it only after the permission is granted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

function SystemViewfinder({ ref, isTorchOn, onReady, onError, style }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called after the viewfinder unmounted');
      const { uri } = await cameraRef.current.takePictureAsync({ quality: JPEG_QUALITY, exif: false });
      return uri;
    },
  }));

  // The defaults give the full resolution and continuous focus; `autofocus="on"` would focus once and lock.
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(`the camera did not start: ${message}`))}
      style={style}
    />
  );
}

export const systemCamera: Camera = {
  async requestPermission() {
    const { granted } = await ExpoCamera.requestCameraPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
  openSystemSettings: openSettings,
  Viewfinder: SystemViewfinder,
};
