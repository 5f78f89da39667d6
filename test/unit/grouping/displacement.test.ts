import { startNodePhone, type NodePhone } from '../../../dev/node/nodePhone';
import { deleteRow } from '../../../src/services/books/rowActions';
import { groupSightings } from '../../../src/services/grouping/groupSightings';
import { SECOND_MS } from '../../../src/utils/durations';
import { createBankSms, createPhonePeNotification } from '../../support/events';
import { listAllRows, listAllTransactions } from '../../support/storeContents';

const START_TIME = Date.UTC(2027, 0, 8, 6);
let phone: NodePhone;

beforeEach(async () => {
  phone = await startNodePhone();
});

function setTime(second: number): number {
  phone.updateState({ fixedTime: START_TIME + second * SECOND_MS });
  return phone.getTime();
}

function postNotification(second: number, payer: string) {
  return phone.postNotification(
    createPhonePeNotification({ payer, postedAt: setTime(second) })
  );
}

function receiveNamelessSms(second: number) {
  const upiRef = String(700811220000 + second);
  return phone.receiveSms(
    createBankSms({ payer: '', upiRef, receivedAt: setTime(second) })
  );
}

async function listPayers() {
  const rows = await listAllRows(phone.services.store);
  return rows.map((row) => row.partyName);
}

async function deleteFirstRow() {
  const [row] = await listAllRows(phone.services.store);
  await deleteRow(phone.services, row.id);
}

test('a pair within two minutes is not broken up to save a row', async () => {
  await postNotification(0, 'Ravi');
  await postNotification(300, 'Meena');
  await receiveNamelessSms(305);
  await receiveNamelessSms(720);

  expect(await listPayers()).toEqual(['Ravi', 'Meena', '']);
});

test('a new payment does not move an earlier one into a deleted row', async () => {
  await receiveNamelessSms(0);
  await postNotification(540, 'Ravi');
  await receiveNamelessSms(545);
  await deleteFirstRow();
  await postNotification(1080, 'Asha');

  expect(await listPayers()).toEqual(['Ravi', 'Asha']);
});

test('a new SMS does not move a deleted one into another row', async () => {
  await receiveNamelessSms(0);
  await deleteFirstRow();
  await postNotification(300, 'Ravi');
  await postNotification(500, 'Asha');
  await phone.receiveSms(
    createBankSms({ payer: 'RAVI', receivedAt: setTime(510) })
  );

  expect(await listPayers()).toEqual(['Ravi', 'Asha']);
});

test('a split stored by 1.0.0 is not undone by an exchange of partners', async () => {
  await postNotification(0, 'Meena');
  await receiveNamelessSms(5);
  await postNotification(60, 'Ravi');
  await receiveNamelessSms(240);
  const [meena, meenaSms, ravi, splitSms] = await listAllTransactions(
    phone.services.store
  );
  const split = { ...ravi, memberIds: [], separatedIds: [splitSms.id] };

  expect(groupSightings([meena, meenaSms, split, splitSms])).toEqual([
    [meena, meenaSms],
    [split],
    [splitSms],
  ]);
});

/** Returns the group of the sighting at `index`, if it had been deleted as a row of its own. */
async function findGroupAfterDeleting(index: number) {
  const sightings = await listAllTransactions(phone.services.store);
  Object.assign(sightings[index], { memberIds: [], deletedAt: setTime(3600) });
  return groupSightings(sightings).find((members) =>
    members.includes(sightings[index])
  );
}

test('an extra SMS row deleted in 1.0.0 does not take its notification with it', async () => {
  await postNotification(0, 'Ravi');
  await postNotification(15, 'Meena');
  await receiveNamelessSms(30);
  await phone.receiveSms(
    createBankSms({ payer: 'RAVI', receivedAt: setTime(45) })
  );

  expect(await findGroupAfterDeleting(3)).toHaveLength(1);
});

test('an extra nameless row deleted in 1.0.0 is given no notification', async () => {
  await receiveNamelessSms(0);
  await receiveNamelessSms(295);
  await postNotification(300, 'Ravi');
  await postNotification(720, 'Meena');

  expect(await findGroupAfterDeleting(0)).toHaveLength(1);
});

test('an SMS that rearranges several pairs does not announce a payer again', async () => {
  await receiveNamelessSms(0);
  await postNotification(300, 'Ravi');
  await postNotification(360, 'Meena');
  await receiveNamelessSms(365);
  await receiveNamelessSms(450);

  expect(phone.listSpokenTexts()).toEqual([
    'Received rupees 250',
    'Received rupees 250 from Meena',
    'Received rupees 250',
  ]);
});
