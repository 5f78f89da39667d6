import { MAX_NAME_LENGTH } from '../../../../protocol/records';
import { compilePattern } from '../patterns';
import { ACCOUNT, CURRENCY, YOUR } from '../vocabulary';
import { extractPayerName, measurePayer, startsWithAddress } from './payerName';

export interface PayerSpan {
  name: string;
  startIndex: number;
  endIndex: number;
}

const LEAD_IN =
  /\b(?:from|frm|;(?=[^;.]{0,8}[^;\d]{1,60} debited\.)|(by)|(linked(?: to| with)?|vpa(?<!(?:your|ur|to) vpa))|(?:sender|payer|remitter)(?: name)?)[\s.:-]{1,3}(?:(?:vpa|upi[ -]?id|upi user|upi handle|virtual (?:payment )?address|sender|payer)[\s:-]{1,3}|upi:(?=[a-z])|(?:a\/c|account) [x*\d]{4,20}\/)?| upi\/(?=[\w.-]{1,64}@)/gi;
// A quick test before the slow `SUBJECT`.
const SUBJECT_VERB = / (?:sent|paid|transferred) /i;
const SUBJECT = compilePattern(
  `^((?:dear [^,]{1,40}, |[a-z ]{1,20}! )?)(?!you\\b|money\\b|payment\\b|${CURRENCY})([^,:;\\n]{1,60}?) (?:has )?(?:sent|paid|transferred) (?:you )?${CURRENCY}`
);
const ACCOUNT_OR_PHONE = compilePattern(
  `^(?:the )?(?:${YOUR} (?:[a-z\\d&]+ ){0,4}(?:${ACCOUNT}|vpa|upi|wallet|card)|a/c|${ACCOUNT}\\b[ .:]*(?:no\\b|number|ending|linked|of\\b|[x*.\\d]{2}))`,
  '^(?:mob(?:ile)?|mb)[ .:]*(?:bk|banking|no|number|[x*+\\d]+)\\b',
  `^(?:[a-z]+ ){0,3}bank ${ACCOUNT}`
);
// "By" also introduces the amount and the channel.
const AMOUNT_START = compilePattern(`^${CURRENCY}[\\s.:]{0,3}(?:\\d|rs\\b)`);
const NAME_WITH_AMOUNT =
  /^RS ?\d+ (?!(?:ON|FROM|BY|VIA|THRU|THROUGH|TOWARDS|FOR|IN|AT|DT|UPI|REF|RRN)\b)[A-Z\d]/;
const CHANNEL = compilePattern(
  '^(?:[a-z]+[ -])?upi$',
  '^(?:upi|bhim|imps|neft|rtgs|n?ach|ecs|transfer|trf|clearing|clg|che?q(?:ue)?|cash|atm|bank|you|u|reversal|refund|interest|cashback|way)(?:$|inward|[^a-z ]| (?:\\d|(?:of|from|for|by|no|ref|rrn|txn|upi|cr|credit|transfer|transaction|payment|deposit|mode|reversal|refund)\\b))'
);
const BANK_UPI_CHANNEL = /^[A-Z]{3}-UPI\b/;
const RAIL_OR_OWNER =
  /^(?:(?:upi|imps|neft|rtgs|n?ach|ecs|apbs?)(?: ?cr)?(?:$|[^a-z ])|(?:dbt|pfms)\b|you$)/i;
const OWN_ACCOUNT_BEFORE = compilePattern(
  `(?:${YOUR}|\\bto) (?:[a-z]+ ){0,3}${ACCOUNT}(?:[ .]{1,2}no)?[ .]{0,3}[x*\\d]* $`
);
const OWN_ACCOUNT_LENGTH = 48;

function readPayerAfter(leadIn: RegExpExecArray): PayerSpan | null {
  const { input: text, index } = leadIn;
  const [leadInText, byWord, addressLabel] = leadIn;
  const startIndex = index + leadInText.length;
  const candidate = text.slice(startIndex, startIndex + MAX_NAME_LENGTH);
  const isAddress = startsWithAddress(candidate);
  const isOtherPhrase = isAddress
    ? addressLabel &&
      OWN_ACCOUNT_BEFORE.test(
        text.slice(Math.max(index - OWN_ACCOUNT_LENGTH, 0), index)
      )
    : addressLabel ||
      (byWord &&
        AMOUNT_START.test(candidate) &&
        !NAME_WITH_AMOUNT.test(candidate)) ||
      ACCOUNT_OR_PHONE.test(candidate);
  if (isOtherPhrase) {
    return null;
  }
  const payerText = candidate.slice(0, measurePayer(candidate));
  const name = extractPayerName(payerText);
  const isChannel =
    !isAddress &&
    (RAIL_OR_OWNER.test(name) ||
      (byWord && (CHANNEL.test(name) || BANK_UPI_CHANNEL.test(candidate)))) &&
    !candidate.startsWith(' thru UPI', payerText.length);
  return name === '' || isChannel
    ? null
    : { name, startIndex, endIndex: startIndex + payerText.length };
}

/** Finds the payer that starts the sentence, or that "from", "by" or a similar lead-in introduces. */
export function findPayer(text: string): PayerSpan | null {
  const [, greeting = '', subject] =
    (SUBJECT_VERB.test(text) && SUBJECT.exec(text)) || [];
  if (subject !== undefined) {
    const startIndex = greeting.length;
    return {
      name: extractPayerName(subject),
      startIndex,
      endIndex: startIndex + subject.length,
    };
  }
  LEAD_IN.lastIndex = 0;
  for (let leadIn = LEAD_IN.exec(text); leadIn; leadIn = LEAD_IN.exec(text)) {
    const payer = readPayerAfter(leadIn);
    if (payer) {
      return payer;
    }
  }
  return null;
}
