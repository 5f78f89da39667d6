import { startNodePhone } from '../../../dev/node/nodePhone';
import { findLastHeardPayment } from '../../../src/services/health/lastHeardPayment';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/durations';
import { createBankSms, createPhonePeNotification } from '../../support/events';

test('returns the newest live payment', async () => {
  const phone = await startNodePhone();
  await phone.postNotification(
    createPhonePeNotification({ postedAt: Date.now() - MINUTE_MS })
  );
  await phone.receiveSms(createBankSms({ rupees: 40 }));

  expect(await findLastHeardPayment(phone.services)).toMatchObject({
    amountPaise: 4000,
  });
});

test('ignores an imported SMS', async () => {
  const phone = await startNodePhone();
  const { smsImporter } = phone.services;
  phone.addToInbox([createBankSms({ receivedAt: Date.now() - HOUR_MS })]);
  await smsImporter.importInbox();

  expect(smsImporter.progress.getState().addedCount).toBe(1);
  expect(await findLastHeardPayment(phone.services)).toBeNull();
});

test('ignores a payment that another phone detected', async () => {
  const phone = await startNodePhone();
  await phone.postNotification(createPhonePeNotification());

  expect(
    await findLastHeardPayment({ ...phone.services, deviceId: 'second-phone' })
  ).toBeNull();
});
