import { useEffect, useMemo, type ReactNode } from 'react';
import { HealthMonitorContext } from '../../hooks/useHealth';
import { useServices } from '../../hooks/useServices';
import { createHealthMonitor } from '../../services/health/healthMonitor';

interface HealthProviderProps {
  children: ReactNode;
}

export function HealthProvider({ children }: HealthProviderProps) {
  const services = useServices();
  const monitor = useMemo(() => createHealthMonitor(services), [services]);
  useEffect(() => monitor.startMonitoring(), [monitor]);
  return (
    <HealthMonitorContext value={monitor}>{children}</HealthMonitorContext>
  );
}
