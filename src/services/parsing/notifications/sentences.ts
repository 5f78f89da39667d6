import { joinAlternatives } from '../patterns';
import {
  AMOUNT,
  AUXILIARY,
  createAmountFirstSentence,
  createPayerFirstSentence,
  DETAILS,
  LEADING_PAYER,
  OPENING,
  PAYER,
  TO_OWNER,
} from './phrases';
import { MONEY_IN_TITLE } from './titles';

const RECEIVED = joinAlternatives(
  "(?:you(?:'ve| have)? |(?:new )?(?:upi )?(?:money|payment|amount) )?(?:just |successfully )?received",
  "you(?:'ve| have)?(?: just)? got(?=.{1,40} from )",
  '(?:new|incoming) (?:upi )?payment(?=.{1,40} from )',
  '(?:money|amount|your .{0,32}(?:a/c|account)[ x*\\d()]{0,16}(?: is| has been| was)?) credited(?: with| by)?(?=.{1,80} (?:from|by) )'
);
const PAYMENT_OF =
  '(?:(?:an? )?(?:new |customer )?(?:upi )?(?:payment|amount|credit) of )?';
const PAYMENT = `${PAYMENT_OF}${AMOUNT}(?: (?:upi )?payment)?`;
const FROM =
  '(?:[.,]?(?: [·•|-])?[ \\n](?:(?:(?:money |payment )?received |payment )?from|(?:paid|sent) by|(?:customer|payer|sender)(?: name)?(?=:))|(?<=(?:credited|to you).{0,80}) by):? (?:customer )?';
const PAID = '(?: has)?(?: just| successfully)? (?:paid|sent|transferred|made)';
const AMOUNT_TITLE = `^(?:${RECEIVED}(?::| -| of)? |(?=.{1,48} (?:received|credited)\\b))${PAYMENT}${DETAILS}!?`;

/** `You've received Rs 20 from Asha Rao via PhonePe for txn T2701…` */
const RECEIVED_AMOUNT = createAmountFirstSentence(
  `^${OPENING}${RECEIVED}(?:[:!]| -| of)? ${PAYMENT}${DETAILS}(?:${FROM}${PAYER})?`,
  '(?:received|got|payment|credited).{1,48}\\d'
);

/** `₹20 received from Asha Rao at 3:05 PM`. Without a payer, "credited" is a settlement. */
const AMOUNT_RECEIVED = createAmountFirstSentence(
  `^${OPENING}${PAYMENT}(?=${AUXILIARY} (?:received|(?:credited|deposited|(?:paid|sent) to you).{0,80} (?:from|by) )| (?:paid|sent) by .{1,120}${TO_OWNER})${DETAILS}(?:${FROM}${PAYER})?`,
  '\\d.{1,64}(?:received|credited|deposited|paid|sent)'
);

/** `Payment of ₹20 from Asha Rao received` */
const AMOUNT_FROM_PAYER = createAmountFirstSentence(
  `^${OPENING}${PAYMENT} from ${PAYER}${AUXILIARY} (?<!not |not been |be )(?:received|credited|deposited)`
);

/** `ASHA RAO has sent ₹20 to your bank account UCO Bank-4410` */
const SENT_TO_ACCOUNT = createPayerFirstSentence(
  `^${LEADING_PAYER}${PAID} ${AMOUNT} to your (?:bank|account|a/c)(?:(?! but | (?:is|was|has|will|as|for) ).){0,80}?`,
  `${PAID} .{1,48} to your `
);

/** `ASHA RAO paid you ₹20.00` and `ASHA RAO paid ₹20 on your QR` */
const PAID_YOU = createPayerFirstSentence(
  `^${LEADING_PAYER}${PAID} (?:you |(?=.{1,40}${TO_OWNER}))${PAYMENT}`,
  PAID
);

export const ENGLISH_SENTENCES = [
  SENT_TO_ACCOUNT,
  PAID_YOU,
  RECEIVED_AMOUNT,
  AMOUNT_RECEIVED,
  AMOUNT_FROM_PAYER,
];

/** Sentences that start in the title and end in the text. */
export const SENTENCES_ACROSS_FIELDS = [
  // `₹20 received` over `from Asha Rao`
  createAmountFirstSentence(`${AMOUNT_TITLE}(?=\\n)${FROM}${PAYER}`),
  // `₹20 received` over `Asha Rao paid you using UPI`
  createAmountFirstSentence(
    `${AMOUNT_TITLE}\\n${LEADING_PAYER}${PAID}(?: you(?: money)?)?`
  ),
  // `Money received` over `₹20 from Asha Rao`
  createAmountFirstSentence(
    `^${MONEY_IN_TITLE}!?\\n(?:amount:? |\\+ ?)?${PAYMENT}${DETAILS}${FROM}${PAYER}(?: is successful)?`
  ),
  // `Money received` over `Asha Rao paid ₹20`
  createPayerFirstSentence(
    `^(?:${MONEY_IN_TITLE}|new (?:upi )?payment(?: on your [a-z ]{0,16}qr)?)!?\\n${LEADING_PAYER}${PAID} ${PAYMENT}`
  ),
  // `Money received from Asha Rao` over `₹20 credited to UCO Bank - 4410`
  createPayerFirstSentence(
    `^(?:money|payment) received from ${PAYER}\\n(?:${RECEIVED} )?${PAYMENT}`
  ),
];

/** `Asha sent ₹20 to you.` */
export const SENT_TO_YOU = createPayerFirstSentence(
  `^${LEADING_PAYER}:?(?: has)? sent ${AMOUNT} to you(?=\\.?$)`
);

/** The title `Asha Rao: Asha Rao` over the text `sent ₹20 to you.` */
export const SENT_TO_YOU_IN_CHAT = createPayerFirstSentence(
  `^([^\\n:]{0,120})(?::.{0,120})?\\n(?:\\1:? )?(?:has )?sent ${AMOUNT} to you(?=\\.?$)`
);
