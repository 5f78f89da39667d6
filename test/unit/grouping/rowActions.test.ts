import { startNodePhone } from '../../../dev/node/nodePhone';
import {
  deleteRow,
  editRow,
  restoreRow,
} from '../../../src/services/books/rowActions';
import {
  joinRows,
  splitSighting,
} from '../../../src/services/books/splitAndJoin';
import { addParty } from '../../../src/services/ledger/partyActions';
import { HOUR_MS } from '../../../src/utils/durations';
import { createBankSms, createPhonePeNotification } from '../../support/events';
import { listAllRows } from '../../support/storeContents';

let phone;
let smsId;

const listRows = () => listAllRows(phone.services.store);
const postNotification = () =>
  phone.postNotification(createPhonePeNotification());

beforeEach(async () => {
  phone = await startNodePhone();
  await phone.receiveSms(createBankSms({ payer: '' }));
  [{ id: smsId }] = await listRows();
});

test('a new sighting does not undo an edit', async () => {
  await editRow(phone.services, smsId, {
    partyName: 'Milkman',
    note: 'January',
  });
  await postNotification();

  expect(await listRows()).toMatchObject([
    { source: 'notification', partyName: 'Milkman', note: 'January' },
  ]);
});

test('a new sighting does not undo a delete', async () => {
  await deleteRow(phone.services, smsId);
  await postNotification();

  expect(await listRows()).toEqual([]);
});

test('undo restores a row that gained a sighting while it was deleted', async () => {
  await deleteRow(phone.services, smsId);
  await postNotification();
  await restoreRow(phone.services, smsId);

  expect(await listRows()).toMatchObject([{ source: 'notification' }]);
});

test('a split overrides the older edit that pinned the two sightings', async () => {
  await postNotification();
  await editRow(phone.services, smsId, { note: 'January' });
  await splitSighting(phone.services, smsId);

  expect(await listRows()).toHaveLength(2);
});

test('a join overrides an older split', async () => {
  await postNotification();
  await splitSighting(phone.services, smsId);
  const [firstRow, secondRow] = await listRows();
  await joinRows(phone.services, firstRow.id, secondRow.id);

  expect(await listRows()).toHaveLength(1);
});

test("a join keeps the notification's name and link beside the SMS's note", async () => {
  const party = await addParty(phone.services, { name: 'Ravi K' });
  phone.advanceTime(HOUR_MS);
  await phone.postNotification(
    createPhonePeNotification({ postedAt: phone.getTime() })
  );
  await editRow(phone.services, smsId, { note: 'January' });
  const [, notificationRow] = await listRows();
  await joinRows(phone.services, smsId, notificationRow.id);

  expect(await listRows()).toMatchObject([
    {
      partyName: 'Ravi K',
      partyId: party.id,
      isAutoLinked: true,
      note: 'January',
    },
  ]);
});

test('a join keeps a note that is older than an edit of the other row', async () => {
  await editRow(phone.services, smsId, { note: 'January' });
  phone.advanceTime(HOUR_MS);
  await phone.postNotification(
    createPhonePeNotification({ postedAt: phone.getTime() })
  );
  const [, notificationRow] = await listRows();
  await editRow(phone.services, notificationRow.id, { partyName: 'Milkman' });
  await joinRows(phone.services, smsId, notificationRow.id);

  expect(await listRows()).toMatchObject([
    { partyName: 'Milkman', note: 'January' },
  ]);
});

test("a note on a nameless SMS does not hide its notification's payer", async () => {
  await editRow(phone.services, smsId, { note: 'January' });
  await postNotification();

  expect(await listRows()).toMatchObject([
    { partyName: 'Ravi K', note: 'January' },
  ]);
});

test('a name changed back to the detected one replaces an older rename', async () => {
  await editRow(phone.services, smsId, { partyName: 'Milkman' });
  await postNotification();
  await editRow(phone.services, smsId, { partyName: 'Ravi K' });

  expect(await listRows()).toMatchObject([{ partyName: 'Ravi K' }]);
});

test('a split leaves a link on one of the two rows', async () => {
  await editRow(phone.services, smsId, { partyId: 'milkman' });
  await postNotification();
  await editRow(phone.services, smsId, { note: 'January' });
  await splitSighting(phone.services, smsId);

  expect(
    (await listRows()).filter((row) => row.partyId === 'milkman')
  ).toMatchObject([{ id: smsId }]);
});

test('a split SMS does not swap partners with a nearby payment of its amount', async () => {
  await postNotification();
  await phone.postNotification(createPhonePeNotification({ payer: 'Meena' }));
  await phone.receiveSms(createBankSms({ payer: '', upiRef: '700811223345' }));
  await splitSighting(phone.services, smsId);

  expect(await listRows()).toHaveLength(3);
});
