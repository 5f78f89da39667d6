import type { PhoneState } from '../../../dev/standIns/phoneState';
import { fixProblem } from '../../../src/services/health/fixProblem';
import type { HealthProblem } from '../../../src/types/health';
import type { Settings } from '../../../src/types/settings';
import { createPhonePeNotification } from '../../support/events';
import {
  flushPromises,
  startMonitoredPhone,
} from '../../support/monitoredPhone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startPhoneWithQueuedPayment() {
  const phone = await startMonitoredPhone();
  phone.updateState({ storageFault: 'diskFull' });
  await phone.postNotification(createPhonePeNotification());
  return phone;
}

test.each<[HealthProblem, Partial<PhoneState>, Partial<Settings>]>([
  ['listenerStopped', { isListenerAlive: false }, {}],
  ['serviceStopped', { isForegroundServiceRunning: false }, {}],
  ['alertsOff', {}, { soundOn: false, voiceOn: false }],
  ['volumeLow', { volume: 0 }, {}],
  ['notificationsOff', { notificationsPermission: 'denied' }, {}],
  ['smsOff', { smsPermission: 'denied' }, {}],
])('%s is fixed within the app', async (problem, state, settings) => {
  const phone = await startMonitoredPhone({}, settings);
  phone.updateState(state);
  await phone.monitor.refreshHealth();
  expect(phone.getHealth()?.problems).toEqual([problem]);

  await fixProblem(phone.services, phone.monitor, problem);
  await flushPromises();
  expect(phone.getHealth()).toMatchObject({ status: 'ready', problems: [] });
});

test.each<[HealthProblem, string]>([
  ['accessOff', 'notificationAccess'],
  ['ringerOff', 'sound'],
  ['batteryLimited', 'batteryOptimization'],
  ['speechUnavailable', 'voiceInstaller'],
  ['voiceMissing', 'voiceInstaller'],
  ['notificationsOff', 'appDetails'],
  ['smsOff', 'appDetails'],
])('%s opens the %s page', async (problem, page) => {
  const phone = await startMonitoredPhone({
    notificationsPermission: 'blocked',
    smsPermission: 'blocked',
  });
  await fixProblem(phone.services, phone.monitor, problem);

  expect(phone.outputs).toContainEqual({ kind: 'systemSettings', page });
});

test('a queued payment is announced once the disk has space', async () => {
  const phone = await startPhoneWithQueuedPayment();
  phone.updateState({ storageFault: 'none' });
  await fixProblem(phone.services, phone.monitor, 'diskFull');
  await phone.services.announcer.waitUntilIdle();

  expect(phone.listSpokenTexts().at(-1)).toBe('Received rupees 250 from Ravi');
  expect(phone.getHealth()?.problems).toEqual([]);
});

test('the fix rejects while the disk is still full', async () => {
  const phone = await startPhoneWithQueuedPayment();

  await expect(
    fixProblem(phone.services, phone.monitor, 'diskFull')
  ).rejects.toThrow('fault=diskFull');
});
