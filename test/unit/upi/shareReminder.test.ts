import { startNodePhone } from '../../../dev/node/nodePhone';
import { shareReminder } from '../../../src/services/upi/shareReminder';
import type { Settings } from '../../../src/types/settings';

async function getShareRequest(
  settings: Partial<Settings>,
  reminder: { partyName?: string; qrImageBase64?: string } = {}
) {
  const { services, outputs } = await startNodePhone();
  await services.settings.updateSettings(settings);
  await shareReminder(services, {
    partyName: 'Meena',
    balancePaise: 125050,
    qrImageBase64: null,
    ...reminder,
  });
  return outputs.find((output) => output.kind === 'share')?.request;
}

test('states the party, the balance and the shop', async () => {
  expect(await getShareRequest({ shopName: 'Tulsi Kirana' })).toEqual({
    title: 'Remind Meena',
    message:
      'Namaste Meena, this is a gentle reminder that ₹1,250.50 is due at Tulsi Kirana. Please pay when you can. Thank you.',
  });
});

test('is a whole sentence when the shop has no name', async () => {
  const request = await getShareRequest({ shopName: '' });
  expect(request?.message).toContain('₹1,250.50 is due at our shop.');
});

test('names the UPI ID beside the QR image', async () => {
  const request = await getShareRequest(
    { shopUpiId: 'tulsi@oksbi' },
    { qrImageBase64: 'AAAA' }
  );
  expect(request).toMatchObject({
    message: expect.stringMatching(/UPI ID: tulsi@oksbi$/),
    file: { mimeType: 'image/png' },
  });
});

test.each(['{{amount}}', '$t(common.back)', "D'Souza & $& <Sons>"])(
  'the party name %s stays text',
  async (partyName) => {
    const request = await getShareRequest({}, { partyName });
    expect(request?.message).toContain(
      `Namaste ${partyName}, this is a gentle reminder that ₹1,250.50 is due`
    );
  }
);
