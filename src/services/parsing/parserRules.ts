import paymentApps from '../../../assets/paymentApps.json';
import type { ParserRule } from '../../types/parserRule';
import type { UpiApp } from '../../types/records';
import {
  AMOUNT_CREDITED,
  AMOUNT_FROM_PAYER,
  AMOUNT_RECEIVED,
  AMOUNT_RECEIVED_HINDI,
  PAID_YOU,
  PAID_YOU_HINDI,
  RECEIVED_ACROSS_FIELDS,
  RECEIVED_AMOUNT,
  RECEIVED_RUPEES,
  SENT_TO_ACCOUNT,
  SENT_TO_YOU,
  SENT_TO_YOU_IN_CHAT,
  type Sentence,
} from './notifications/sentences';
import { getTitlePattern } from './notifications/titles';

/** Raise it with every change to the rules or the SMS grammar. */
export const RULES_VERSION = 1;

type PackageName = keyof typeof paymentApps;
type Field = ParserRule['field'];

const RECEIVED = [RECEIVED_AMOUNT, AMOUNT_RECEIVED, AMOUNT_FROM_PAYER];

const CHAT_STYLE = [SENT_TO_YOU, SENT_TO_YOU_IN_CHAT];

/** Each app's sentences by field. The first match wins, so a title that states the payment outranks any text. */
const SENTENCES: Record<PackageName, Partial<Record<Field, Sentence[]>>> = {
  'com.phonepe.app': {
    text: [
      SENT_TO_ACCOUNT,
      ...RECEIVED,
      AMOUNT_CREDITED,
      PAID_YOU,
      SENT_TO_YOU,
    ],
    titleAndText: [RECEIVED_ACROSS_FIELDS, SENT_TO_YOU_IN_CHAT],
  },
  'com.phonepe.app.business': {
    text: [...RECEIVED, SENT_TO_ACCOUNT, AMOUNT_RECEIVED_HINDI],
    titleAndText: [RECEIVED_ACROSS_FIELDS],
  },
  // The text is the payer's note.
  'com.google.android.apps.nbu.paisa.user': {
    title: [PAID_YOU, PAID_YOU_HINDI, ...RECEIVED],
  },
  'com.google.android.apps.nbu.paisa.merchant': {
    title: [PAID_YOU, ...RECEIVED],
    text: [PAID_YOU, ...RECEIVED],
  },
  'net.one97.paytm': {
    title: RECEIVED,
    text: [...RECEIVED, PAID_YOU],
    titleAndText: [RECEIVED_ACROSS_FIELDS],
  },
  'com.paytm.business': {
    title: RECEIVED,
    text: [...RECEIVED, AMOUNT_RECEIVED_HINDI],
    titleAndText: [RECEIVED_ACROSS_FIELDS],
  },
  'in.org.npci.upiapp': {
    title: [PAID_YOU, ...RECEIVED],
    text: [...RECEIVED, AMOUNT_CREDITED, PAID_YOU],
  },
  'in.amazon.mShop.android.shopping': {
    title: [PAID_YOU, ...RECEIVED],
    text: [PAID_YOU, ...RECEIVED],
    titleAndText: [RECEIVED_ACROSS_FIELDS],
  },
  'com.amazon.in.payments.merchant.app.android': {
    title: [PAID_YOU, ...RECEIVED],
    text: [PAID_YOU, ...RECEIVED],
    titleAndText: [RECEIVED_ACROSS_FIELDS],
  },
  'com.bharatpe.app': {
    title: [RECEIVED_RUPEES, ...RECEIVED],
    text: [RECEIVED_RUPEES, ...RECEIVED],
  },
};

function createRules(packageName: PackageName): ParserRule[] {
  return Object.entries(SENTENCES[packageName]).flatMap(([field, sentences]) =>
    sentences.map((sentence) => ({
      packageName,
      upiApp: paymentApps[packageName] as UpiApp,
      field: field as Field,
      titlePattern: field === 'text' ? getTitlePattern(packageName) : null,
      isChatStyle: CHAT_STYLE.includes(sentence),
      ...sentence,
    }))
  );
}

export const BUNDLED_RULES = (
  Object.keys(paymentApps) as PackageName[]
).flatMap(createRules);
