import { StyleSheet } from 'react-native';
import { Camera, CameraType } from 'react-native-camera-kit';
import type { QrCameraProps } from '../../types/device';

const SCAN_INTERVAL_MS = 300;

export function QrCamera({ isTorchOn, onCodeRead, onError }: QrCameraProps) {
  return (
    <Camera
      style={styles.camera}
      cameraType={CameraType.Back}
      torchMode={isTorchOn ? 'on' : 'off'}
      scanBarcode
      allowedBarcodeTypes={['qr']}
      scanThrottleDelay={SCAN_INTERVAL_MS}
      // codeStringValue is null for a binary code, despite its declared type.
      onReadCode={({ nativeEvent }) =>
        onCodeRead(nativeEvent.codeStringValue ?? '')
      }
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
});
