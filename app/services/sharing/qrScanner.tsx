import { Camera, CameraView } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import type { Permission } from '../core/permission';

export interface ScannerViewProps {
  /** Called many times a second while a code is in view. */
  onScan(text: string): void;
  onError(): void;
}

export interface QrScanner extends Permission {
  /** Fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
}

function ScannerView({ onScan, onError }: ScannerViewProps) {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const qrScanner: QrScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  ScannerView,
};
