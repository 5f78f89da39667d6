import { createContext, useContext } from 'react';
import type {
  HealthMonitor,
  HealthState,
} from '../services/health/healthMonitor';
import { useObservable } from './useObservable';

export const HealthMonitorContext = createContext<HealthMonitor | null>(null);

export function useHealthMonitor(): HealthMonitor {
  const monitor = useContext(HealthMonitorContext);
  if (!monitor) {
    throw new Error('useHealthMonitor was called outside HealthMonitorContext');
  }
  return monitor;
}

export function useHealth(): HealthState {
  return useObservable(useHealthMonitor());
}
