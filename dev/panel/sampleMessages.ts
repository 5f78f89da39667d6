import moment from 'moment';
import type { NotificationEvent, SmsEvent } from '../../src/types/detection';
import { formatDecimalAmount } from '../../src/utils/money';
import {
  pickAmountPaise,
  pickPersonName,
  pickUpiReference,
} from '../sampleShop/sampleValues';
import { createSeededRandom } from '../sampleShop/seededRandom';

export interface SamplePayment {
  amount: string;
  payer: string;
  upiRef: string;
}

type NotificationWording = (
  payment: SamplePayment
) => Pick<NotificationEvent, 'packageName' | 'title' | 'text'>;

const random = createSeededRandom(Date.now());

export function pickSamplePayment(): SamplePayment {
  return {
    amount: formatDecimalAmount(pickAmountPaise(random)),
    payer: pickPersonName(random),
    upiRef: pickUpiReference(random),
  };
}

export const NOTIFICATION_SAMPLES: Record<string, NotificationWording> = {
  PhonePe: ({ amount, payer }) => ({
    packageName: 'com.phonepe.app',
    title: 'Payment received',
    text: `₹${amount} received from ${payer}`,
  }),
  'Google Pay': ({ amount, payer }) => ({
    packageName: 'com.google.android.apps.nbu.paisa.user',
    title: `${payer} paid you ₹${amount}`,
    text: 'Groceries',
  }),
  Paytm: ({ amount, payer }) => ({
    packageName: 'net.one97.paytm',
    title: `Received ₹${amount} from ${payer}`,
    text: 'Deposited in your Union Bank - 4410',
  }),
  BHIM: ({ amount, payer }) => ({
    packageName: 'in.org.npci.upiapp',
    title: 'BHIM',
    text: `₹${amount} received from ${payer}.`,
  }),
  'Amazon Pay': ({ amount, payer }) => ({
    packageName: 'in.amazon.mShop.android.shopping',
    title: 'Amazon Pay',
    text: `You received ₹${amount} from ${payer}`,
  }),
  'Over the limit': ({ payer }) => ({
    packageName: 'com.phonepe.app',
    title: 'Payment received',
    text: `₹1,40,000 received from ${payer}`,
  }),
  'Chat message': ({ payer }) => ({
    packageName: 'com.whatsapp',
    title: payer,
    text: '₹500 received, thank you',
  }),
};

export function createSampleSms(
  { amount, payer, upiRef }: SamplePayment,
  receivedAt: number
): SmsEvent {
  const day = moment(receivedAt).format('DD/MM/YY');
  return {
    sender: 'VM-IDFCFB-S',
    body: `Your A/c XX4410 credited by Rs. ${amount} on ${day} from ${payer.toUpperCase()}. UPI Ref No ${upiRef}.`,
    receivedAt,
  };
}
