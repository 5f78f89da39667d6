import type { ListenerControl } from '../types/device';
import NativeAudio from './specs/NativeAudio';
import NativeListener from './specs/NativeListener';

export const listener: ListenerControl = {
  getStatus: () => NativeListener.getStatus(),
  subscribe(onChange) {
    const subscriptions = [
      NativeListener.onStatusChanged(onChange),
      NativeAudio.onStatusChanged(onChange),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
  requestRebind: () => NativeListener.requestRebind(),
  startForegroundService: (labels) =>
    NativeListener.startForegroundService(labels),
};
