import { startNodePhone, type NodePhone } from '../../dev/node/nodePhone';
import type { PhoneState } from '../../dev/standIns/phoneState';
import { createHealthMonitor } from '../../src/services/health/healthMonitor';
import type { Settings } from '../../src/types/settings';

/** Needs Jest's fake timers. */
export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

export async function monitorPhone(phone: NodePhone) {
  const monitor = createHealthMonitor(phone.services);
  const stopMonitoring = monitor.startMonitoring();
  await flushPromises();
  return {
    ...phone,
    monitor,
    stopMonitoring,
    getHealth: () => monitor.getState().health,
    async applyState(changes: Partial<PhoneState>) {
      phone.updateState(changes);
      await flushPromises();
    },
  };
}

export async function startMonitoredPhone(
  state: Partial<PhoneState> = {},
  settings: Partial<Settings> = {}
) {
  const phone = await startNodePhone({ state });
  await phone.services.settings.updateSettings(settings);
  return monitorPhone(phone);
}
