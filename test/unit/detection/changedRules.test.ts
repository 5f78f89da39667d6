import { startNodePhone, type NodePhone } from '../../../dev/node/nodePhone';
import { createSighting } from '../../../src/services/detection/createSighting';
import { recordSightings } from '../../../src/services/detection/recordSightings';
import type { IncomingEvent } from '../../../src/types/detection';
import type { UpiApp } from '../../../src/types/records';
import { SECOND_MS } from '../../../src/utils/durations';
import { createBankSms, createPhonePeNotification } from '../../support/events';
import { listAllRows } from '../../support/storeContents';

// After an update, the tray and the inbox deliver messages that older rules, or the owner in Review, recorded.

const TIME = Date.UTC(2027, 0, 8, 6);
const NOTIFICATION = createPhonePeNotification({
  postedAt: TIME,
  key: '0|com.phonepe.app|1',
  when: TIME,
});
const SMS = createBankSms({ receivedAt: TIME, sentAt: TIME - SECOND_MS });
let phone: NodePhone;

beforeEach(async () => {
  phone = await startNodePhone({ state: { fixedTime: TIME } });
});

function recordWithOlderRules(event: IncomingEvent, upiApp: UpiApp) {
  const { store, deviceId } = phone.services;
  const payment = {
    amountPaise: 25_000,
    partyName: 'Ravi K at Tulsi Kirana',
    upiApp,
    upiRef: null,
    appTransactionId: null,
  };
  return store.write((database) =>
    recordSightings(database, [createSighting(event, payment, deviceId, TIME)])
  );
}

const listRows = () => listAllRows(phone.services.store);

test('a notification whose payer now reads differently counts once', async () => {
  await recordWithOlderRules(NOTIFICATION, 'phonepe');
  await phone.postNotification(NOTIFICATION);

  expect(await listRows()).toHaveLength(1);
});

test('a later notification with that key and another payer counts', async () => {
  await recordWithOlderRules(NOTIFICATION, 'phonepe');
  await phone.postNotification({ ...NOTIFICATION, postedAt: TIME + 1 });

  expect(await listRows()).toHaveLength(2);
});

test('an SMS whose reference is now readable counts once', async () => {
  await recordWithOlderRules(SMS, 'bank');
  await phone.receiveSms({ ...SMS, receivedAt: TIME + SECOND_MS });

  expect(await listRows()).toHaveLength(1);
});

test('an SMS of that amount that was sent a second later counts', async () => {
  await recordWithOlderRules(SMS, 'bank');
  await phone.receiveSms({
    ...SMS,
    receivedAt: TIME + SECOND_MS,
    sentAt: TIME,
  });

  expect(await listRows()).toHaveLength(2);
});
