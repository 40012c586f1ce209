import { Camera, CameraView, PermissionStatus } from 'expo-camera';
import { type ComponentType, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: 'back' | 'front';
  onReady(): void;
  onError(): void;
}

export interface PhotoCamera {
  isDenied(): Promise<boolean>;
  /** Resolves to whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

function Viewfinder({ ref, facing, onReady, onError }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto: CameraView is not mounted');
      return (await cameraRef.current.takePictureAsync()).uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      onCameraReady={onReady}
      onMountError={onError}
      responsiveOrientationWhenOrientationLocked
      style={StyleSheet.absoluteFill}
    />
  );
}

export const photoCamera: PhotoCamera = {
  async isDenied() {
    const { status, canAskAgain } = await Camera.getCameraPermissionsAsync();
    return status === PermissionStatus.DENIED && !canAskAgain;
  },
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
