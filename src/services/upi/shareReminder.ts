import { formatAmount } from '../../utils/money';
import type { CoreServices } from '../coreServices';

interface Reminder {
  partyName: string;
  balancePaise: number;
  /** The shop's QR code for the balance, as a PNG; null when the shop has no UPI ID. */
  qrImageBase64: string | null;
}

/** Opens the share sheet with a message that states what the party owes. */
export async function shareReminder(
  { device, settings, i18n }: CoreServices,
  { partyName, balancePaise, qrImageBase64 }: Reminder
): Promise<void> {
  const { externalApps, fileSystem } = device;
  const { shopName, shopUpiId } = settings.getState();
  const values = { name: partyName, amount: formatAmount(balancePaise) };
  const title = i18n.t('remind.shareTitle', values);
  const message = shopName
    ? i18n.t('remind.message', { ...values, shopName })
    : i18n.t('remind.messageWithoutShopName', values);
  if (qrImageBase64 === null) {
    return externalApps.openShareSheet({ title, message });
  }
  // One file per amount: the receiving app may read it after the next reminder is made.
  const path = await fileSystem.createExportFile(`upi-qr-${balancePaise}.png`);
  await fileSystem.appendBase64(path, qrImageBase64);
  return externalApps.openShareSheet({
    title,
    message: `${message}\n\n${i18n.t('remind.howToPay', { upiId: shopUpiId })}`,
    file: { path, mimeType: 'image/png' },
  });
}
