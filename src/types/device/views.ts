import type { ComponentType } from 'react';
import type { View } from 'react-native';

export interface QrCameraProps {
  isTorchOn?: boolean;
  onCodeRead(code: string): void;
  onError(): void;
}

export interface DatePickerRequest {
  initialTime: number;
  minimumTime?: number;
  maximumTime?: number;
}

/** Phone-only views. They load with the screens, never with the background task. */
export interface DeviceViews {
  /** Fills its parent. The camera runs while the component is mounted. */
  QrCamera: ComponentType<QrCameraProps>;
  /** Resolves to a time within the chosen local day, or null when cancelled. */
  pickDate(request: DatePickerRequest): Promise<number | null>;
  /** Captures a mounted, non-collapsable view that holds one SVG, as base64; a PNG by default. */
  captureView(view: View, format?: 'png' | 'jpg'): Promise<string>;
}
