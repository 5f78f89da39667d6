import { createContext, useContext } from 'react';
import type { DeviceViews } from '../types/device';

export const DeviceViewsContext = createContext<DeviceViews | null>(null);

export function useDeviceViews(): DeviceViews {
  const views = useContext(DeviceViewsContext);
  if (!views) {
    throw new Error('useDeviceViews was called outside DeviceViewsContext');
  }
  return views;
}
