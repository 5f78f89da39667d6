import fc from 'fast-check';
import { startNodePhone } from '../../../dev/node/nodePhone';
import { runBackgroundTask } from '../../../src/services/lifecycleTasks';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import { createBankSms, createPhonePeNotification } from '../../support/events';
import { listAllRows, listAllTransactions } from '../../support/storeContents';

const START_TIME = Date.UTC(2027, 0, 8, 6);

async function deliverEvents(events) {
  const phone = await startNodePhone();
  for (const event of events) {
    phone.updateState({ fixedTime: event.postedAt ?? event.receivedAt });
    await phone.postPayload(JSON.stringify(event));
  }
  return phone;
}

const listAmounts = async (phone) =>
  (await listAllRows(phone.services.store)).map((row) => row.amountPaise);

test("repeating or reordering a payment's sightings never changes the total or the alert count", async () => {
  const sightings = [
    createPhonePeNotification({
      postedAt: START_TIME,
      key: 'first',
      when: START_TIME,
    }),
    createPhonePeNotification({
      postedAt: START_TIME + 3 * SECOND_MS,
      key: 'first',
      when: START_TIME,
    }),
    createPhonePeNotification({
      postedAt: START_TIME + 5 * MINUTE_MS,
      key: 'first',
      when: START_TIME,
    }),
    createBankSms({ receivedAt: START_TIME + 20 * SECOND_MS }),
    createBankSms({ receivedAt: START_TIME + 40 * SECOND_MS, payer: '' }),
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...sightings), { minLength: 1, maxLength: 10 }),
      async (events) => {
        const phone = await deliverEvents(events);

        expect(await listAmounts(phone)).toEqual([25_000]);
        expect(phone.listSpokenTexts()).toHaveLength(1);
      }
    ),
    { seed: 20270108, numRuns: 100 }
  );
});

test('events that arrive together are announced in order', async () => {
  const phone = await startNodePhone();
  await Promise.all(
    [1, 2, 3].map((rupees) =>
      phone.postNotification(createPhonePeNotification({ rupees }))
    )
  );

  expect(phone.listSpokenTexts()).toEqual(
    [1, 2, 3].map((rupees) => `Received rupees ${rupees} from Ravi`)
  );
});

test.each([
  ['invalid JSON', '{"packageName":'],
  ['null', 'null'],
  [
    'a text that is not a string',
    JSON.stringify(createPhonePeNotification({ text: 250 })),
  ],
  [
    'a time that is not a number',
    JSON.stringify(createPhonePeNotification({ postedAt: 'now' })),
  ],
  [
    'a huge text',
    JSON.stringify(createPhonePeNotification({ payer: 'A'.repeat(1e6) })),
  ],
])(
  'a payload with %s is dropped and stops nothing',
  async (_description, payload) => {
    const phone = await startNodePhone();
    await phone.postPayload(payload);
    await phone.postNotification(createPhonePeNotification({ rupees: 7 }));

    expect(await listAmounts(phone)).toEqual([700]);
    expect(phone.getState().queuedEvents).toEqual([]);
  }
);

test('a backlog older than two minutes gets one summary', async () => {
  const queuedEvents = [30, 45].map((rupees) => ({
    id: String(rupees),
    payload: JSON.stringify(
      createPhonePeNotification({
        rupees,
        postedAt: Date.now() - 3 * MINUTE_MS,
      })
    ),
  }));
  const phone = await startNodePhone({ state: { queuedEvents } });
  await phone.services.detector.processQueue();
  await phone.services.announcer.waitUntilIdle();

  expect(phone.listSpokenTexts()).toEqual([
    '2 earlier payments recorded, rupees 75 in total',
  ]);
});

test('a key and when that carried another payment no longer mark a repeat', async () => {
  const phone = await deliverEvents(
    [10, 20, 10, 10].map((rupees, index) =>
      createPhonePeNotification({
        rupees,
        key: 'fixed',
        when: START_TIME,
        postedAt: START_TIME + index * HOUR_MS,
      })
    )
  );

  expect(await listAmounts(phone)).toEqual([1000, 2000, 1000, 1000]);
});

test('a fixed key with when=0 does not hide a later payment', async () => {
  const phone = await deliverEvents(
    [0, HOUR_MS].map((delay) =>
      createPhonePeNotification({
        key: 'fixed',
        when: 0,
        postedAt: START_TIME + delay,
      })
    )
  );

  expect(await listAmounts(phone)).toEqual([25_000, 25_000]);
});

test('a redelivered event is stored once', async () => {
  const event = createPhonePeNotification({ postedAt: START_TIME });
  const phone = await deliverEvents([event, event]);

  expect(await listAllTransactions(phone.services.store)).toHaveLength(1);
});

test('a redelivered event whose payer ends in an unpaired surrogate is stored once', async () => {
  const event = createPhonePeNotification({ payer: 'Ravi \ud83d' });
  const phone = await deliverEvents([event, event]);

  expect(await listAllTransactions(phone.services.store)).toHaveLength(1);
});

describe('when the second page of the queue cannot be read', () => {
  let phone;

  beforeEach(async () => {
    const queuedEvents = Array.from({ length: 50 }, (_value, index) => ({
      id: String(index + 1),
      payload: JSON.stringify(
        createPhonePeNotification({
          rupees: index + 1,
          postedAt: Date.now() - HOUR_MS,
        })
      ),
    }));
    phone = await startNodePhone();
    jest
      .spyOn(phone.services.device.eventQueue, 'readEvents')
      .mockResolvedValueOnce(queuedEvents)
      .mockRejectedValue(new Error('EIO'));
    await runBackgroundTask(phone.runtime);
  });

  test('the stored backlog is announced', () => {
    expect(phone.listSpokenTexts()).toEqual([
      '50 earlier payments recorded, rupees 1275 in total',
    ]);
  });

  test('the fault is reported', () => {
    expect(phone.services.detector.fault.getState()).toBe('storeFailed');
  });
});
