import { MAX_NAME_LENGTH } from '../../../../../protocol/records';
import { containsUpiAddress } from '../../../../utils/names';
import {
  compileGlobalPattern,
  compilePattern,
  joinAlternatives,
} from '../../patterns';
import { UPI_ADDRESS } from '../../upiAddress';
import { ACCOUNT, CURRENCY, YOUR } from '../../vocabulary';
import {
  hasOtherCreditWord,
  isBankName,
  isBankPhrase,
  isChannelPhrase,
  isUncapitalisedBankWord,
} from '../../words/classifyWords';
import { readPayer, startsWithAddress, type PayerSpan } from './payerName';

const ADDRESS_LABEL =
  '(?:vpa|upi[ -]?id|upi handle|(?:upi|virtual(?: payment)?) address)';
const ROLE = '(?:sender|payer|payor|remitter|ordering party)';
const PAYER_LABEL = joinAlternatives(
  'from(?<!(?:alert|update|message|greetings|news|wishes|year) from)|frm|fr|fm|b/o',
  '(by)(?<!bank by)',
  `(linked(?: to| with)?|${ADDRESS_LABEL}(?<!(?:your|ur|to|on|payee|merchant):? ${ADDRESS_LABEL})(?!\\W{1,2}\\S{1,100} linked to))`,
  `${ROLE}(?:'s)?(?: name| details)?(?: is)?`,
  'cust(?<!(?:dear|valued|hi|hello) (?:[a-z]+ ){0,3}cust)(?:omer)?(?: name|(?= ?[:=-])|(?<=[-.,|] customer)(?! (?:care|id|ref|support|service)))',
  'name(?<=(?:[,.;\\n] ?|holder )name)(?= ?[:=-])',
  'request to(?! [a-z]+ )|bhejne wal[ae]|grahak(?<!priy[ae] grahak)(?=:)'
);
const HINDI_PAYER_LABEL =
  'ग्राहक(?<!प्रिय ग्राहक)(?=:)|प्रेषक|पाठवणारे|भेजने वाल[ेा](?: का नाम)?|भुगतानकर्ता';
/** What may stand between the label and the payer. */
const FILLER = joinAlternatives(
  `(?:the )?(?:${ADDRESS_LABEL}|(?:upi|phonepe|paytm|gpay|google pay|bhim) user|order of|${ROLE}|(?:your )?customer)[\\s:-]{1,3}`,
  `upi:(?=[a-z])|upi[:/](?=${UPI_ADDRESS})|mr/mr?s\\.? `,
  `(?:${ACCOUNT}|mob(?:ile)?)(?: no)?[ .]{0,2}[x*\\d]{4,20}([/-]| of | ?\\()`,
  `(?:the )?(?:(?:[a-z]+ ){1,3}bank )?${ACCOUNT} of `
);
const LEAD_IN = compileGlobalPattern(
  `(?:(?:\\b|\\d)${PAYER_LABEL}|${HINDI_PAYER_LABEL})[\\s.:=-]{1,3}${FILLER}?"?`,
  // `Info: UPI/ASHA RAO`
  '[ :(]upi/(?![a-z\\d]{1,6}[/: ]{1,2}(?:no|id|\\d)|\\d{1,12}\\b(?!@|-\\d))'
);
const ACCOUNT_OR_PHONE = compilePattern(
  `^(?:the |an? |another |other )?(?:${YOUR} (?:(?!thru |via |on )[a-z\\d&]+ ){0,4}(?:${ACCOUNT}|vpa|upi|wallet|card)|(?:[a-z]+ )?a/c(?! no)|a/c|${ACCOUNT}\\b[ .:]*(?:no\\b|number|ending|linked|[x*.\\d]{2}))`,
  '^(?:mob(?:ile)?|mb)[ .:]*(?:no|number|[x*+\\d]+)\\b',
  `^(?:(?!in |to |into |from )[a-z]+ ){0,3}bank ${ACCOUNT}`
);
// "By" also introduces the amount and the channel.
const AMOUNT_START = compilePattern(
  `^(?:(?:an )?(?:amount|amt)(?: of)? )?${CURRENCY}[\\s.:-]{0,3}(?:\\d|rs\\b)`
);
const NAME_WITH_AMOUNT =
  /^RS ?\d+ (?!(?:ON|FROM|BY|VIA|THRU|THROUGH|TOWARDS|FOR|IN|AT|DT|UPI|REF|RRN)\b)[A-Z\d]/;
const CHANNEL_START =
  /^(?:(?:upi|imps|neft|rtgs|n?ach|ecs|apbs?)(?: ?cr|inw(?:ard)?)?(?:$|[^a-z ])|(?:dbt|pfms|way of|means of|scanning)\b)/i;
const OWN_ACCOUNT_BEFORE = compilePattern(
  `(?:${YOUR}|\\bto) (?:[a-z]+ ){0,3}${ACCOUNT}(?:[ .]{1,2}no)?[ .]{0,3}[x*\\d]* \\(?$`
);
const OWN_ACCOUNT_LENGTH = 48;

/** True for "cash at a kiosk", "BHIM DLB UPI" and the "UCO" of "UCO-UPI". */
function isChannelAfterBy(name: string, followingText: string): boolean {
  return (
    !followingText.startsWith(' thru UPI') &&
    (/^[-/];?UPI/.test(followingText) ||
      /^upi\b|\bupi$/i.test(name) ||
      (isBankPhrase(name) && hasOtherCreditWord(name)) ||
      name.split(' ').some(isUncapitalisedBankWord))
  );
}

function readPayerAfter(leadIn: RegExpExecArray): PayerSpan | null {
  const { input: text, index } = leadIn;
  const [leadInText, byWord, addressLabel, separatorAfterNumber] = leadIn;
  const startIndex = index + leadInText.length;
  const candidate = text.slice(startIndex, startIndex + MAX_NAME_LENGTH);
  const hasAddress = startsWithAddress(candidate);
  const isOtherPhrase = hasAddress
    ? addressLabel &&
      OWN_ACCOUNT_BEFORE.test(
        text.slice(Math.max(index - OWN_ACCOUNT_LENGTH, 0), index)
      )
    : (addressLabel && !separatorAfterNumber) ||
      (byWord &&
        AMOUNT_START.test(candidate) &&
        !NAME_WITH_AMOUNT.test(candidate)) ||
      ACCOUNT_OR_PHONE.test(candidate);
  if (isOtherPhrase) {
    return null;
  }
  const { name, length } = readPayer(candidate);
  const isChannel =
    !hasAddress &&
    (CHANNEL_START.test(name) ||
      isChannelPhrase(name) ||
      isBankName(name) ||
      (byWord && isChannelAfterBy(name, candidate.slice(name.length))));
  return name === '' || isChannel
    ? null
    : { name, startIndex, endIndex: startIndex + length };
}

/** Finds the payer after "from", "by" or a label. An address may be followed by a name. */
export function findIntroducedPayers(text: string): PayerSpan[] {
  const payers: PayerSpan[] = [];
  LEAD_IN.lastIndex = 0;
  for (let leadIn = LEAD_IN.exec(text); leadIn; leadIn = LEAD_IN.exec(text)) {
    const payer = readPayerAfter(leadIn);
    if (payer) {
      payers.push(payer);
      if (!containsUpiAddress(payer.name) || payers.length > 1) {
        break;
      }
      LEAD_IN.lastIndex = payer.endIndex;
    }
  }
  return payers;
}
