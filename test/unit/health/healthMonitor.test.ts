import { startNodePhone } from '../../../dev/node/nodePhone';
import type { PhoneState } from '../../../dev/standIns/phoneState';
import { START_TIMEOUT_MS } from '../../../src/services/health/healthMonitor';
import type { Settings } from '../../../src/types/settings';
import { createPhonePeNotification } from '../../support/events';
import {
  flushPromises,
  monitorPhone,
  startMonitoredPhone,
} from '../../support/monitoredPhone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('problems', () => {
  test.each<[Partial<PhoneState>, string, string]>([
    [{ hasNotificationAccess: false }, 'accessOff', 'critical'],
    [{ ringerMode: 'silent' }, 'ringerOff', 'warning'],
    [{ ringerMode: 'vibrate' }, 'ringerOff', 'warning'],
    [{ volume: 0.1 }, 'volumeLow', 'warning'],
    [{ installedVoices: [] }, 'speechUnavailable', 'warning'],
    [{ isBatteryOptimized: true }, 'batteryLimited', 'warning'],
    [{ notificationsPermission: 'blocked' }, 'notificationsOff', 'ready'],
    [{ smsPermission: 'denied' }, 'smsOff', 'ready'],
  ])('%j gives %s with status %s', async (state, problem, status) => {
    const phone = await startMonitoredPhone(state);

    expect(phone.getHealth()).toMatchObject({ status, problems: [problem] });
  });

  test.each<[string, Partial<PhoneState>, Partial<Settings>]>([
    ['a healthy phone', {}, {}],
    ['a build without SMS', { smsPermission: 'unavailable' }, {}],
    [
      'a phone without the permission to post',
      { notificationsPermission: 'unavailable' },
      {},
    ],
    ['voice without sound', {}, { soundOn: false }],
    [
      'a missing voice that is off',
      { installedVoices: [] },
      { voiceOn: false },
    ],
  ])('%s has no problem', async (_name, state, settings) => {
    const phone = await startMonitoredPhone(state, settings);

    expect(phone.getHealth()).toMatchObject({ status: 'ready', problems: [] });
  });

  test('a missing voice is only advice while English is installed', async () => {
    const phone = await startMonitoredPhone(
      { installedVoices: ['en'] },
      { voiceLang: 'ta' }
    );

    expect(phone.getHealth()).toMatchObject({
      status: 'ready',
      problems: ['voiceMissing'],
    });
  });

  test('problems are sorted by severity', async () => {
    const phone = await startMonitoredPhone(
      {
        hasNotificationAccess: false,
        installedVoices: ['en'],
        isBatteryOptimized: true,
      },
      { voiceLang: 'ta' }
    );

    expect(phone.getHealth()?.problems).toEqual([
      'accessOff',
      'batteryLimited',
      'voiceMissing',
    ]);
  });
});

describe('refresh', () => {
  test('follows a ringer change', async () => {
    const phone = await startMonitoredPhone();
    await phone.applyState({ ringerMode: 'silent' });

    expect(phone.getHealth()?.problems).toEqual(['ringerOff']);
  });

  test('follows a settings change', async () => {
    const phone = await startMonitoredPhone({}, { soundOn: false });
    await phone.services.settings.updateSettings({ voiceOn: false });
    await flushPromises();

    expect(phone.getHealth()?.problems).toEqual(['alertsOff']);
  });

  test('follows a detector fault', async () => {
    const phone = await startMonitoredPhone();
    phone.updateState({ storageFault: 'diskFull' });
    await phone.postNotification(createPhonePeNotification());
    await flushPromises();

    expect(phone.getHealth()?.problems).toEqual(['diskFull']);
  });

  test('finds a new voice on foreground', async () => {
    const phone = await startMonitoredPhone({ installedVoices: [] });
    await phone.applyState({ isInForeground: false, installedVoices: ['en'] });
    await phone.applyState({ isInForeground: true });

    expect(phone.getHealth()?.passedChecks).toContain('voice');
  });

  test('does not wait for the speech engine', async () => {
    const phone = await startNodePhone({ state: { volume: 0 } });
    jest
      .spyOn(phone.services.device.speech, 'listInstalledLanguages')
      .mockReturnValue(new Promise(() => {}));
    const { getHealth } = await monitorPhone(phone);

    expect(getHealth()?.problems).toEqual(['volumeLow']);
  });

  test('a failed read discards the previous report', async () => {
    const phone = await startMonitoredPhone();
    jest
      .spyOn(phone.services.device.listener, 'getStatus')
      .mockRejectedValue(new Error('DeadObjectException'));
    await phone.monitor.refreshHealth();

    expect(phone.monitor.getState()).toEqual({ health: null, hasFailed: true });
  });

  test('ends when monitoring stops', async () => {
    const phone = await startMonitoredPhone();
    phone.stopMonitoring();
    await phone.applyState({ ringerMode: 'silent' });
    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);

    expect(phone.getHealth()?.problems).toEqual([]);
  });
});

describe('the listener', () => {
  const deadListener = { isListenerAlive: false, canRebindListener: false };

  test('is rebound on foreground, and no report shows a problem', async () => {
    const phone = await startMonitoredPhone();
    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);
    const statuses = new Set<string | undefined>();
    phone.monitor.subscribe(() => statuses.add(phone.getHealth()?.status));
    await phone.applyState({ isInForeground: false });
    await phone.applyState({ isListenerAlive: false });
    await phone.applyState({ isInForeground: true });

    expect([...statuses]).toEqual(['starting', 'ready']);
  });

  test('counts as stopped only after the start timeout', async () => {
    const phone = await startMonitoredPhone(deadListener);
    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS - 1);
    expect(phone.getHealth()?.status).toBe('starting');

    await jest.advanceTimersByTimeAsync(1);
    expect(phone.getHealth()?.problems).toEqual(['listenerStopped']);
  });

  test('counts as stopped at once when it dies in the foreground', async () => {
    const phone = await startMonitoredPhone();
    await phone.applyState(deadListener);

    expect(phone.getHealth()?.problems).toEqual(['listenerStopped']);
  });
});

describe('the foreground service', () => {
  test.each<[string, keyof PhoneState]>([
    ['access is granted', 'hasNotificationAccess'],
    ['the app is visible', 'isInForeground'],
  ])('starts only when %s', async (_name, condition) => {
    const phone = await startMonitoredPhone({
      isForegroundServiceRunning: false,
      [condition]: false,
    });
    expect(phone.getState().isForegroundServiceRunning).toBe(false);

    await phone.applyState({ [condition]: true });
    expect(phone.getState().isForegroundServiceRunning).toBe(true);
  });

  test('gets new labels when the language changes', async () => {
    const phone = await startMonitoredPhone();
    const { i18n, settings } = phone.services;
    i18n.addResourceBundle('hi', 'translation', {
      listeningService: { listeningTitle: 'खनक सुन रहा है' },
    });
    await settings.updateSettings({ language: 'hi' });
    await flushPromises();

    expect(phone.outputs).toEqual([
      { kind: 'serviceNotification', text: 'Khanak is listening' },
      { kind: 'serviceNotification', text: 'खनक सुन रहा है' },
    ]);
  });

  test('counts as stopped when Android refuses to start it', async () => {
    const phone = await startNodePhone({
      state: { isForegroundServiceRunning: false },
    });
    jest
      .spyOn(phone.services.device.listener, 'startForegroundService')
      .mockRejectedValue(new Error('ServiceStartNotAllowedException'));
    const { getHealth } = await monitorPhone(phone);
    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);

    expect(getHealth()?.problems).toEqual(['serviceStopped']);
  });
});
