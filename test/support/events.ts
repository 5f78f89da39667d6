import type { NotificationEvent, SmsEvent } from '../../src/types/detection';

interface PaymentFields {
  rupees?: number | string;
  payer?: string;
  upiRef?: string;
}

export function createPhonePeNotification({
  rupees = 250,
  payer = 'Ravi K',
  upiRef,
  ...fields
}: PaymentFields & Partial<NotificationEvent> = {}): NotificationEvent {
  return {
    packageName: 'com.phonepe.app',
    title: 'Payment received',
    text: `₹${rupees} received from ${payer}${upiRef ? `. UPI Ref No ${upiRef}` : ''}`,
    postedAt: Date.now(),
    ...fields,
  };
}

/** An empty `payer` gives a nameless SMS. */
export function createBankSms({
  rupees = 250,
  payer = 'RAVI K',
  upiRef = '700811223344',
  ...fields
}: PaymentFields & Partial<SmsEvent> = {}): SmsEvent {
  return {
    sender: 'VM-IDFCFB-S',
    body: `Your A/c XX4410 credited by Rs. ${rupees} on 08/01/27${payer ? ` from ${payer}` : ''}. UPI Ref No ${upiRef}.`,
    receivedAt: Date.now(),
    ...fields,
  };
}
