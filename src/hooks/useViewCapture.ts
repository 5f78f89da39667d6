import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { useDeviceViews } from './useDeviceViews';

/**
 * Captures a view that is mounted only for its capture. Render a `View` with `viewProps`
 * while they are not null. `captureImage` resolves to the image in base64.
 */
export function useViewCapture(format: 'png' | 'jpg') {
  const { captureView } = useDeviceViews();
  const ref = useRef<View>(null);
  const [request, setRequest] = useState<{ onLayout(): void } | null>(null);

  async function captureImage(): Promise<string> {
    try {
      // A view can be captured from its first layout on.
      await new Promise<void>((resolve) =>
        setRequest({ onLayout: () => resolve() })
      );
      if (!ref.current) {
        throw new Error('The view was unmounted before its capture');
      }
      return await captureView(ref.current, format);
    } finally {
      setRequest(null);
    }
  }

  return {
    captureImage,
    viewProps: request && { ...request, ref, collapsable: false },
  };
}
