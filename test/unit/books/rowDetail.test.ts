import { startNodePhone } from '../../../dev/node/nodePhone';
import { markPossibleRepeats } from '../../../src/services/books/possibleRepeats';
import { deleteRow } from '../../../src/services/books/rowActions';
import {
  joinRows,
  splitSighting,
} from '../../../src/services/books/splitAndJoin';
import {
  createTextEdit,
  getRowDetail,
} from '../../../src/services/books/rowDetail';
import type { CoreServices } from '../../../src/services/coreServices';
import type { Transaction } from '../../../src/types/records';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/durations';
import { listAllPages, RECORD_TIME, saveRecords } from '../../support/books';

let services: CoreServices;

beforeEach(async () => {
  ({ services } = await startNodePhone());
});

/** Saves a notification, and a nameless SMS of its amount `delayMs` later. */
function saveSightings(
  delayMs: number,
  sms: Partial<Transaction> = {},
  notification: Partial<Transaction> = {}
) {
  return saveRecords(services.store, [
    { id: 'notification', ...notification },
    {
      id: 'sms',
      source: 'sms',
      upiApp: 'bank',
      partyName: '',
      upiRef: '700811223344',
      occurredAt: RECORD_TIME + delayMs,
      ...sms,
    },
  ]);
}

async function listPossibleRepeatIds(): Promise<string[]> {
  const rows = await markPossibleRepeats(
    services.store,
    await listAllPages(services.store)
  );
  return rows.filter((row) => row.isPossibleRepeat).map((row) => row.id);
}

describe('getRowDetail', () => {
  test('finds the row by a sighting that it does not show', async () => {
    await saveSightings(MINUTE_MS);
    expect((await getRowDetail(services.store, 'sms')).row?.id).toBe(
      'notification'
    );
  });

  test('offers to split only the sighting that is not shown', async () => {
    await saveSightings(MINUTE_MS);
    expect((await getRowDetail(services.store, 'sms')).sightings).toMatchObject(
      [
        { id: 'notification', canSplit: false },
        { id: 'sms', canSplit: true },
      ]
    );
  });

  test('does not offer to split sightings with one reference', async () => {
    await saveSightings(MINUTE_MS, {}, { upiRef: '700811223344' });
    expect((await getRowDetail(services.store, 'sms')).sightings).toMatchObject(
      [{ canSplit: false }, { canSplit: false }]
    );
  });

  test('names the notification that an SMS may repeat', async () => {
    await saveSightings(HOUR_MS);
    expect(
      (await getRowDetail(services.store, 'sms')).possibleOriginal?.id
    ).toBe('notification');
  });

  test('keeps the sightings of a deleted row', async () => {
    await saveSightings(HOUR_MS);
    await deleteRow(services, 'sms');
    expect(await getRowDetail(services.store, 'sms')).toMatchObject({
      row: null,
      sightings: [{ id: 'sms' }],
    });
  });

  test('is empty for an unknown id', async () => {
    expect(await getRowDetail(services.store, 'purged')).toEqual({
      row: null,
      sightings: [],
      possibleOriginal: null,
    });
  });
});

describe('the possible repeat mark', () => {
  test('is on a nameless SMS 12 hours after a notification', async () => {
    await saveSightings(12 * HOUR_MS);
    expect(await listPossibleRepeatIds()).toEqual(['sms']);
  });

  test.each<[string, Parameters<typeof saveSightings>]>([
    ['more than 12 hours later', [12 * HOUR_MS + 1]],
    ['before the notification', [-HOUR_MS]],
    ['of another amount', [HOUR_MS, { amountPaise: 100 }]],
    ['with a name', [HOUR_MS, { partyName: 'Asha Patil' }]],
    ['with another reference', [HOUR_MS, {}, { upiRef: '700899887766' }]],
  ])('is not on an SMS %s', async (_description, setup) => {
    await saveSightings(...setup);
    expect(await listPossibleRepeatIds()).toEqual([]);
  });

  test('is removed when the notification gets its own SMS', async () => {
    await saveSightings(HOUR_MS);
    await saveRecords(services.store, [
      { source: 'sms', upiApp: 'bank', upiRef: '700899887766' },
    ]);
    expect(await listPossibleRepeatIds()).toEqual([]);
  });

  test('is removed when the notification is deleted', async () => {
    await saveSightings(HOUR_MS);
    await deleteRow(services, 'notification');
    expect(await listPossibleRepeatIds()).toEqual([]);
  });

  test('is not on a pair that the owner split', async () => {
    await saveSightings(HOUR_MS);
    await joinRows(services, 'notification', 'sms');
    await splitSighting(services, 'sms');
    expect(await listPossibleRepeatIds()).toEqual([]);
  });
});

test('a text edit drops stray spaces and a blank note', () => {
  expect(createTextEdit('  Ravi   Kumar ', ' \n')).toEqual({
    partyName: 'Ravi Kumar',
    note: null,
  });
});
