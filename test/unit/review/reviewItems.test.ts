import { startNodePhone, type NodePhone } from '../../../dev/node/nodePhone';
import { runForegroundTask } from '../../../src/services/lifecycleTasks';
import { listReviewItems } from '../../../src/services/review/listReviewItems';
import { MAX_RECORD_PAISE } from '../../../protocol/records';
import { RULES_VERSION } from '../../../src/services/parsing/parserRules';
import { refreshReviewItems } from '../../../src/services/review/refreshReviewItems';
import {
  addReviewItem,
  dismissReviewItems,
} from '../../../src/services/review/reviewActions';
import { updateItem } from '../../../src/services/review/reviewTable';
import { reviewItems } from '../../../src/services/store/schema';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../../src/utils/durations';
import {
  createChatStyleNotification,
  createHiddenNotification,
  createSmsWithoutReference,
} from '../../support/doubtfulEvents';
import { createBankSms, createPhonePeNotification } from '../../support/events';
import { dumpReviewTable, getOnlyItem } from '../../support/reviewContents';
import { listAllRows, listAllTransactions } from '../../support/storeContents';

let phone: NodePhone;
beforeEach(async () => {
  phone = await startNodePhone();
});

const listItems = () => listReviewItems(phone.services);

const listRows = () => listAllRows(phone.services.store);

async function dismissOnlyItem() {
  await dismissReviewItems(phone.services, [(await getOnlyItem(phone)).id]);
}

test('an item is neither recorded nor spoken', async () => {
  await phone.postNotification(createChatStyleNotification());

  expect(await listItems()).toMatchObject([
    { amountPaise: 25000, partyName: 'Ravi K' },
  ]);
  expect(await listAllTransactions(phone.services.store)).toEqual([]);
  expect(phone.listSpokenTexts()).toEqual([]);
});

describe('adding', () => {
  const details = { amountPaise: MAX_RECORD_PAISE, partyName: 'Asha' };
  const event = createHiddenNotification({ postedAt: Date.now() - HOUR_MS });
  let itemId: string;
  beforeEach(async () => {
    await phone.postNotification(event);
    itemId = (await getOnlyItem(phone)).id;
  });

  test("makes a sighting at the message's time", async () => {
    await addReviewItem(phone.services, itemId, details);

    expect(await listRows()).toMatchObject([
      {
        ...details,
        source: 'notification',
        upiApp: 'phonepe',
        occurredAt: event.postedAt,
      },
    ]);
    expect(await listItems()).toEqual([]);
  });

  test('twice records one payment', async () => {
    await addReviewItem(phone.services, itemId, details);

    expect(
      await addReviewItem(phone.services, itemId, {
        ...details,
        amountPaise: 100,
      })
    ).toBe(false);
    expect(await listRows()).toHaveLength(1);
  });

  test.each([0, 1.5, MAX_RECORD_PAISE + 1])(
    'refuses %d paise',
    async (amountPaise) => {
      await expect(
        addReviewItem(phone.services, itemId, { ...details, amountPaise })
      ).rejects.toThrow(RangeError);
    }
  );
});

describe('redelivery', () => {
  test('a repost does not revive a dismissed item', async () => {
    const when = Date.now() - HOUR_MS;
    await phone.postNotification(
      createHiddenNotification({ key: 'a', when, postedAt: when })
    );
    await dismissOnlyItem();

    await phone.postNotification(createHiddenNotification({ key: 'a', when }));

    expect(await listItems()).toEqual([]);
  });

  test('an import does not revive a dismissed item', async () => {
    const sms = createSmsWithoutReference();
    await phone.postPayload(JSON.stringify(sms));
    await dismissOnlyItem();

    phone.addToInbox([{ ...sms, receivedAt: sms.receivedAt - 3 * SECOND_MS }]);
    await phone.services.smsImporter.importInbox();

    expect(await listItems()).toEqual([]);
  });

  test('the same words an hour later are another item', async () => {
    await phone.receiveSms(
      createSmsWithoutReference({ receivedAt: Date.now() - HOUR_MS })
    );
    await phone.receiveSms(createSmsWithoutReference());

    expect(await listItems()).toHaveLength(2);
  });

  test('hidden notifications with different keys are separate items', async () => {
    await phone.postNotification(createHiddenNotification({ key: 'a' }));
    await phone.postNotification(createHiddenNotification({ key: 'b' }));

    expect(await listItems()).toHaveLength(2);
  });
});

describe('expiry', () => {
  beforeEach(() => phone.postNotification(createHiddenNotification()));

  test('an item still waits after 29 days', async () => {
    phone.advanceTime(29 * DAY_MS);
    await runForegroundTask(phone.runtime);

    expect(await listItems()).toHaveLength(1);
  });

  test('an item is deleted after 30 days', async () => {
    phone.advanceTime(30 * DAY_MS + SECOND_MS);
    await runForegroundTask(phone.runtime);

    expect(await dumpReviewTable(phone)).toBe('[]');
  });
});

describe('parsing again', () => {
  const readAsPayment = () => phone.services.parseEvent(createBankSms());
  const markAsReadByOlderRules = () =>
    phone.services.store.write(({ orm }) =>
      orm.update(reviewItems).set({ rulesVersion: RULES_VERSION - 1 })
    );

  test('newer rules record an item silently', async () => {
    await phone.receiveSms(createSmsWithoutReference());
    await markAsReadByOlderRules();

    await refreshReviewItems(phone.services, readAsPayment);

    expect(await listRows()).toMatchObject([{ amountPaise: 25000 }]);
    expect(await listItems()).toEqual([]);
    expect(phone.listSpokenTexts()).toEqual([]);
  });

  test('newer rules remove an item that they know is no payment', async () => {
    await phone.receiveSms(createSmsWithoutReference());
    await markAsReadByOlderRules();

    await refreshReviewItems(phone.services, () => ({ kind: 'ignored' }));

    expect(await listItems()).toEqual([]);
  });

  test('does not happen under the same rules version', async () => {
    await phone.receiveSms(createSmsWithoutReference());

    await refreshReviewItems(phone.services, readAsPayment);

    expect(await listRows()).toEqual([]);
  });

  test('does not record a title whose text older rules dropped', async () => {
    const event = createPhonePeNotification({
      title: 'Received ₹499 from Zenmart',
      text: 'Refund for your order',
    });
    await phone.postNotification(event);
    const item = await getOnlyItem(phone);
    await phone.services.store.write((database) =>
      updateItem(database, { ...item, retainedEvent: { ...event, text: '' } })
    );
    await markAsReadByOlderRules();

    await runForegroundTask(phone.runtime);

    expect(await listRows()).toEqual([]);
    expect(await listItems()).toHaveLength(1);
  });

  test('keeps a chat-style item, which has no text', async () => {
    await phone.postNotification(createChatStyleNotification());
    await markAsReadByOlderRules();

    await runForegroundTask(phone.runtime);

    expect(await listItems()).toHaveLength(1);
  });
});

test.each([
  [
    'a chat',
    createChatStyleNotification({ text: 'sent ₹250 to you. PRIVATE' }),
  ],
  [
    'a Google Pay note',
    createPhonePeNotification({
      packageName: 'com.google.android.apps.nbu.paisa.user',
      title: 'Ravi paid you ₹1,25,000',
      text: 'PRIVATE',
    }),
  ],
  [
    'a note after the sentence',
    createPhonePeNotification({
      text: '₹1,25,000 received from Ravi. PRIVATE',
    }),
  ],
  [
    'an SMS remark',
    createSmsWithoutReference({
      body: 'A/c XX4410 credited with Rs.250 via UPI. Remark: PRIVATE',
    }),
  ],
])('%s is never stored', async (_name, event) => {
  await phone.postPayload(JSON.stringify(event));

  expect(await dumpReviewTable(phone)).not.toContain('PRIVATE');
});
