import { startNodePhone, type NodePhone } from '../../../dev/node/nodePhone';
import { runForegroundTask } from '../../../src/services/lifecycleTasks';
import {
  countReviewItems,
  listReviewItems,
} from '../../../src/services/review/listReviewItems';
import { addReviewItem } from '../../../src/services/review/reviewActions';
import type { IncomingEvent } from '../../../src/types/detection';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/durations';
import {
  createChatStyleNotification,
  createHiddenNotification,
  createSmsWithoutReference,
} from '../../support/doubtfulEvents';
import { createBankSms, createPhonePeNotification } from '../../support/events';
import { dumpReviewTable, getOnlyItem } from '../../support/reviewContents';

let phone: NodePhone;
beforeEach(async () => {
  phone = await startNodePhone();
});

const listItems = () => listReviewItems(phone.services);

async function deliverEvents(...events: IncomingEvent[]) {
  for (const event of events) {
    await phone.postPayload(JSON.stringify(event));
  }
}

describe.each([
  [
    'a chat-style line and its SMS',
    createChatStyleNotification(),
    createBankSms(),
  ],
  [
    "a chat-style line and the app's own notification",
    createChatStyleNotification(),
    createPhonePeNotification(),
  ],
  [
    'a hidden notification and an SMS',
    createHiddenNotification(),
    createBankSms(),
  ],
  [
    'a hidden notification and its update',
    createHiddenNotification({ key: 'a' }),
    createPhonePeNotification({ key: 'a' }),
  ],
  [
    'an SMS without a reference and its notification',
    createSmsWithoutReference(),
    createPhonePeNotification(),
  ],
  [
    "an unlisted bank's SMS and its notification",
    createBankSms({ sender: 'VM-TULCOP-S' }),
    createPhonePeNotification(),
  ],
])('%s', (_name, doubtfulEvent, payment) => {
  test('clear the item when the payment comes second', async () => {
    await deliverEvents(doubtfulEvent);
    expect(await listItems()).toHaveLength(1);

    await deliverEvents(payment);

    expect(await listItems()).toEqual([]);
  });

  test('clear the item when the payment comes first', async () => {
    await deliverEvents(payment, doubtfulEvent);

    expect(await listItems()).toEqual([]);
  });
});

test.each([
  [
    'another amount',
    createChatStyleNotification(),
    createBankSms({ rupees: 251 }),
  ],
  [
    'another payer',
    createChatStyleNotification(),
    createBankSms({ payer: 'ASHA RAO' }),
  ],
  [
    'an earlier payment',
    createChatStyleNotification(),
    createBankSms({ receivedAt: Date.now() - HOUR_MS }),
  ],
  [
    'an SMS five minutes from a hidden notification',
    createHiddenNotification(),
    createBankSms({ receivedAt: Date.now() - 5 * MINUTE_MS }),
  ],
  [
    'a separate notification',
    createHiddenNotification({ key: 'a' }),
    createPhonePeNotification({ key: 'b' }),
  ],
  [
    'another reference',
    createBankSms({ sender: 'VM-TULCOP-S', upiRef: '700899990000' }),
    createBankSms(),
  ],
])('%s does not clear an item', async (_name, doubtfulEvent, payment) => {
  await deliverEvents(doubtfulEvent, payment);

  expect(await listItems()).toHaveLength(1);
});

describe('one to one', () => {
  const firstLine = createChatStyleNotification({
    postedAt: Date.now() - MINUTE_MS,
  });
  const secondLine = createChatStyleNotification();

  test('one SMS clears one of two items, also after the app reopens', async () => {
    await deliverEvents(firstLine, secondLine, createBankSms());
    expect(await listItems()).toHaveLength(1);

    await runForegroundTask(phone.runtime);

    expect(await listItems()).toHaveLength(1);
  });

  test('adding one item does not clear its twin', async () => {
    await deliverEvents(firstLine);
    const { id } = await getOnlyItem(phone);
    await deliverEvents(secondLine);

    await addReviewItem(phone.services, id, {
      amountPaise: 25000,
      partyName: 'Ravi K',
    });

    expect(await listItems()).toHaveLength(1);
  });
});

test('the count leaves out cleared items', async () => {
  await deliverEvents(
    createChatStyleNotification(),
    createBankSms(),
    createBankSms({ rupees: 125000 })
  );

  expect(await countReviewItems(phone.services)).toBe(1);
});

test('adding an over-limit notification clears its SMS', async () => {
  await deliverEvents(createPhonePeNotification({ rupees: 125000 }));
  const { id } = await getOnlyItem(phone);
  await deliverEvents(createBankSms({ rupees: 125000 }));

  await addReviewItem(phone.services, id, {
    amountPaise: 12_500_000,
    partyName: 'Ravi K',
  });

  expect(await listItems()).toEqual([]);
});

test("a cleared item's text is erased when the app next opens", async () => {
  await deliverEvents(createSmsWithoutReference(), createPhonePeNotification());

  await runForegroundTask(phone.runtime);

  expect(await dumpReviewTable(phone)).not.toContain('RAVI');
});
