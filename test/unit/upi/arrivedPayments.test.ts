import { startNodePhone, type NodePhone } from '../../../dev/node/nodePhone';
import { saveEntry } from '../../../src/services/ledger/entryActions';
import { listArrivedPayments } from '../../../src/services/upi/arrivedPayments';
import { MINUTE_MS } from '../../../src/utils/durations';
import { createId } from '../../../src/utils/ids';
import { createBankSms, createPhonePeNotification } from '../../support/events';

const START_TIME = Date.UTC(2027, 0, 8, 6);
let phone: NodePhone;

beforeEach(async () => {
  phone = await startNodePhone({
    state: { fixedTime: START_TIME + MINUTE_MS },
  });
});

const postPayment = (payer: string, postedAt: number) =>
  phone.postNotification(createPhonePeNotification({ payer, postedAt }));

async function listPayers(): Promise<string[]> {
  const rows = await listArrivedPayments(phone.services, START_TIME);
  return rows.map(({ partyName }) => partyName);
}

test('lists the payments since the start time, newest first', async () => {
  await postPayment('Asha Naik', START_TIME - 1);
  await postPayment('Imran Shaikh', START_TIME);
  await postPayment('Meena Rao', START_TIME + 1);
  expect(await listPayers()).toEqual(['Meena Rao', 'Imran Shaikh']);
});

test('the late SMS of an earlier payment is not a new arrival', async () => {
  await postPayment('Ravi K', START_TIME - MINUTE_MS);
  await phone.receiveSms(createBankSms({ receivedAt: START_TIME + 1 }));
  expect(await listPayers()).toEqual([]);
});

test('a cash entry is not an arrival', async () => {
  await saveEntry(phone.services, createId(), {
    amountPaise: 5000,
    direction: 'received',
    party: { kind: 'text', name: 'Asha' },
    note: null,
    occurredAt: null,
  });
  expect(await listPayers()).toEqual([]);
});
