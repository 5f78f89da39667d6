import { startNodePhone } from '../../../dev/node/nodePhone';
import type { PhoneState } from '../../../dev/standIns/phoneState';
import type { Settings } from '../../../src/types/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/durations';
import { createBankSms, createPhonePeNotification } from '../../support/events';
import { createHourlyCredits } from '../../support/smsInbox';
import { listAllRows } from '../../support/storeContents';

const NOW = Date.UTC(2027, 0, 8, 9);
// More than two pages of the inbox.
const LARGE_INBOX = createHourlyCredits(2100, NOW);

async function startPhone(
  state: Partial<PhoneState> = {},
  settings: Partial<Settings> = {}
) {
  const phone = await startNodePhone({ state: { fixedTime: NOW, ...state } });
  const { smsImporter, store } = phone.services;
  await phone.services.settings.updateSettings({
    isOnboarded: true,
    ...settings,
  });
  return {
    ...phone,
    ...smsImporter,
    listRows: () => listAllRows(store),
    getImportedUntil: () => phone.services.settings.getState().smsImportedUntil,
  };
}

const createSmsWithAge = (ageMs: number, upiRef = '700811223344') =>
  createBankSms({ receivedAt: NOW - ageMs, upiRef });

describe('importInbox', () => {
  test('reads the last 90 days on the first run', async () => {
    const phone = await startPhone({
      inbox: [
        createSmsWithAge(90 * DAY_MS + 1, '700800000001'),
        createSmsWithAge(90 * DAY_MS, '700800000002'),
      ],
    });
    await phone.importInbox();

    expect(await phone.listRows()).toMatchObject([{ upiRef: '700800000002' }]);
  });

  test('advances smsImportedUntil past the current time', async () => {
    const phone = await startPhone();
    await phone.importInbox();

    expect(phone.getImportedUntil()).toBe(NOW + 1);
  });

  test('resumes one day before smsImportedUntil', async () => {
    const phone = await startPhone(
      {
        inbox: [
          createSmsWithAge(3 * DAY_MS + 1, '700800000001'),
          createSmsWithAge(3 * DAY_MS, '700800000002'),
        ],
      },
      { smsImportedUntil: NOW - 2 * DAY_MS }
    );
    await phone.importInbox();

    expect(await phone.listRows()).toMatchObject([{ upiRef: '700800000002' }]);
  });

  test('reads recent messages when smsImportedUntil is in the future', async () => {
    const phone = await startPhone(
      { inbox: [createSmsWithAge(HOUR_MS)] },
      { smsImportedUntil: NOW + 365 * DAY_MS }
    );
    await phone.importInbox();

    expect(await phone.listRows()).toHaveLength(1);
  });

  test('merges an SMS into the notification with its reference', async () => {
    const phone = await startPhone({ smsPermission: 'denied' });
    await phone.postNotification(
      createPhonePeNotification({ upiRef: '700811223344', postedAt: NOW })
    );
    phone.updateState({
      smsPermission: 'granted',
      inbox: [createSmsWithAge(0)],
    });
    await phone.importInbox();

    expect(await phone.listRows()).toMatchObject([
      { source: 'notification', partyName: 'Ravi K' },
    ]);
    expect(phone.progress.getState()).toMatchObject({
      addedCount: 0,
      mergedCount: 1,
    });
  });

  test('announces nothing', async () => {
    const phone = await startPhone({ inbox: [createSmsWithAge(MINUTE_MS)] });
    await phone.importInbox();
    await phone.services.announcer.waitUntilIdle();

    expect(await phone.listRows()).toHaveLength(1);
    expect(phone.outputs).toEqual([]);
  });

  test('adds nothing on a second run', async () => {
    const phone = await startPhone({ inbox: createHourlyCredits(3, NOW) });
    await phone.importInbox();
    await phone.importInbox();

    expect(phone.progress.getState()).toMatchObject({
      scannedCount: 3,
      addedCount: 0,
      mergedCount: 0,
    });
  });

  test('continues past an oversized message', async () => {
    const phone = await startPhone({
      inbox: [
        { ...createSmsWithAge(2 * HOUR_MS), body: 'x'.repeat(100_000) },
        createSmsWithAge(HOUR_MS),
      ],
    });
    await phone.importInbox();

    expect(phone.progress.getState()).toMatchObject({
      status: 'finished',
      addedCount: 1,
    });
  });

  test('reports progress after each page', async () => {
    const phone = await startPhone({ inbox: LARGE_INBOX });
    const scannedCounts = new Set<number>();
    phone.progress.subscribe(() =>
      scannedCounts.add(phone.progress.getState().scannedCount)
    );
    await phone.importInbox();

    expect([...scannedCounts]).toEqual([0, 1000, 2000, 2100]);
    expect(phone.progress.getState().totalCount).toBe(2100);
  });

  test('reads the history again after "Delete all data"', async () => {
    const phone = await startPhone(
      { inbox: [createSmsWithAge(30 * DAY_MS)] },
      { dataDeletedAt: NOW - HOUR_MS, smsImportedUntil: NOW }
    );
    await phone.importInbox();

    expect(await phone.listRows()).toHaveLength(1);
  });
});

describe('an interrupted import', () => {
  test('keeps the pages that it stored', async () => {
    const phone = await startPhone({
      inbox: LARGE_INBOX,
      inboxPagesBeforeFailure: 1,
    });
    await phone.importInbox();

    expect(phone.progress.getState().status).toBe('interrupted');
    expect(await phone.listRows()).toHaveLength(1000);
  });

  test('resumes and stores each payment once', async () => {
    const phone = await startPhone({
      inbox: LARGE_INBOX,
      inboxPagesBeforeFailure: 1,
    });
    await phone.importInbox();
    await phone.importInbox();

    expect(await phone.listRows()).toHaveLength(2100);
    expect(phone.progress.getState().scannedCount).toBeLessThan(2100);
  });

  test.each<Partial<PhoneState>>([
    { storageFault: 'diskFull' },
    { smsPermission: 'denied' },
  ])('leaves smsImportedUntil unchanged with %j', async (fault) => {
    const phone = await startPhone({ inbox: [createSmsWithAge(HOUR_MS)] });
    phone.updateState(fault);
    await phone.importInbox();

    expect(phone.progress.getState().status).toBe('interrupted');
    expect(phone.getImportedUntil()).toBeNull();
  });
});

describe('importAfterGap', () => {
  const inbox = [createSmsWithAge(HOUR_MS)];
  const smsImportedUntil = NOW - 2 * HOUR_MS;

  test.each<[string, Partial<PhoneState>]>([
    ['has reconnected', { listenerConnectedAt: NOW - MINUTE_MS }],
    ['is disconnected', { isListenerAlive: false }],
  ])('imports when the listener %s', async (_name, state) => {
    const phone = await startPhone({ inbox, ...state }, { smsImportedUntil });
    await phone.importAfterGap();

    expect(await phone.listRows()).toHaveLength(1);
  });

  test.each<[string, Partial<PhoneState>, Partial<Settings>]>([
    ['without a gap', {}, { smsImportedUntil }],
    ['with SMS denied', { smsPermission: 'denied' }, {}],
    ['before onboarding ends', {}, { isOnboarded: false }],
  ])('does not run %s', async (_name, state, settings) => {
    const phone = await startPhone({ inbox, ...state }, settings);
    await phone.importAfterGap();

    expect(phone.progress.getState().status).toBe('idle');
  });

  test('does not silence an SMS whose broadcast is still to come', async () => {
    const sms = createSmsWithAge(0);
    const phone = await startPhone({ inbox: [sms] });
    await phone.importAfterGap();
    await phone.postPayload(JSON.stringify(sms));

    expect(phone.listSpokenTexts()).toEqual(['Received rupees 250 from Ravi']);
  });

  test("keeps the counts of the owner's import", async () => {
    const phone = await startPhone({ inbox, isListenerAlive: false });
    await Promise.all([phone.importInbox(), phone.importAfterGap()]);

    expect(phone.progress.getState().addedCount).toBe(1);
  });

  test('imports when smsImportedUntil is in the future', async () => {
    const phone = await startPhone(
      { inbox, listenerConnectedAt: NOW - MINUTE_MS },
      { smsImportedUntil: NOW + HOUR_MS }
    );
    await phone.importAfterGap();

    expect(await phone.listRows()).toHaveLength(1);
  });

  test('reads at most 90 days after a run with the clock years behind', async () => {
    const phone = await startPhone({
      inbox: [createSmsWithAge(400 * DAY_MS)],
      isListenerAlive: false,
      fixedTime: Date.UTC(2010, 0),
    });
    await phone.importAfterGap();
    phone.updateState({ fixedTime: NOW });
    await phone.importAfterGap();

    expect(await phone.listRows()).toEqual([]);
  });

  test('resumes from smsImportedUntil when dataDeletedAt is in the future', async () => {
    const phone = await startPhone(
      { inbox, isListenerAlive: false },
      { smsImportedUntil, dataDeletedAt: NOW + DAY_MS }
    );
    await phone.importAfterGap();

    expect(await phone.listRows()).toHaveLength(1);
  });

  test('reads no history when dataDeletedAt is in the future', async () => {
    const phone = await startPhone(
      { inbox, isListenerAlive: false },
      { dataDeletedAt: NOW + MINUTE_MS }
    );
    await phone.importAfterGap();
    await phone.importAfterGap();

    expect(await phone.listRows()).toEqual([]);
  });

  test('skips messages from before "Delete all data"', async () => {
    const phone = await startPhone(
      { inbox: [createSmsWithAge(3 * HOUR_MS, '700800000001'), ...inbox] },
      { dataDeletedAt: NOW - 2 * HOUR_MS }
    );
    await phone.importAfterGap();

    expect(await phone.listRows()).toMatchObject([{ upiRef: '700811223344' }]);
  });
});
