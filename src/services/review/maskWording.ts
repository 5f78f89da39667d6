import type { IncomingEvent } from '../../types/detection';
import { isNotificationEvent } from '../detection/incomingEvent';

// An allow-list, because an unread message does not say which of its words are a name.
const COMMON_WORDS = new Set(
  `a an and are as at be been by for from has have if in into is it not of on or the this
  through thru to ur ve via was we will with you your dear customer user please thank thanks
  just new now today tap view check call click details more info successful successfully
  ac acct account added amount available avl bal balance bank business c code collected cr
  credit credited date debit debited deposit deposited dr got id inr linked made mobile money
  no number order paid pay payer payment payments qr receive received ref reference rrn rs
  rupees sender sent sms total transaction transfer transferred txn upi utr vpa wallet
  amazon bharatpe bhim google gpay paytm phonepe
  आपके आपको का की के को में से ने पर खाते खाता रु रुपये राशि भुगतान प्राप्त जमा मिले मिला भेजे
  हुआ हुए है हैं किए किया गए गया संदर्भ संख्या दिनांक`.split(/\s+/)
);
const WORD = /[\p{L}\p{M}]+/gu;
const DIGIT = /\p{N}/gu;

function maskText(text: string): string {
  return text.replace(/[^\s()/:,;]+/g, (token) =>
    token.includes('@')
      ? 'xxx@xxx'
      : token
          .replace(WORD, (word) =>
            COMMON_WORDS.has(word.toLowerCase()) ? word : 'xxx'
          )
          .replace(DIGIT, '0')
  );
}

/** Returns the event's source and text with every digit, UPI address and uncommon word masked. */
export function maskWording(event: IncomingEvent): string {
  const lines = isNotificationEvent(event)
    ? [event.packageName, maskText(event.title), maskText(event.text)]
    : [event.sender, maskText(event.body)];
  return lines.join('\n').trim();
}
