import { joinAlternatives } from '../patterns';
import {
  AMOUNT,
  APP_NAME,
  createAmountFirstSentence,
  createPayerFirstSentence,
  PAYER,
} from './phrases';

interface LanguageWords {
  /** Follows the payer of money received. */
  from: string;
  received: string;
  /** Follows the payer of money sent. */
  toYou: string;
  sent: string;
  /** May start a sentence of money received. */
  you: string;
}

// Hindi, Hindi in Latin letters, Marathi, Gujarati, Bengali, Tamil, Telugu, Kannada and Malayalam.
const LANGUAGES: LanguageWords[] = [
  {
    from: '(?:की ओर )?से',
    received: '(?:का (?:भुगतान|पेमेंट) )?(?:प्राप्त हु[आए]|मिल[ेा])(?: हैं?)?',
    toYou: 'ने (?:आपको|आपके .{0,48}खाते.{0,40} में)',
    sent: '(?:भेजे|दिए|का (?:पेमेंट|भुगतान) किया)(?: हैं?)?',
    you: 'आपको|आपके .{0,48}खाते.{0,16} में',
  },
  {
    from: 'se',
    received:
      '(?:ka payment )?(?:prapt hu[ae]|receive hu[ae]|mil[ae])(?: hain?)?',
    toYou: 'ne aapko',
    sent: 'bheje(?: hain?)?',
    you: 'aapko',
  },
  {
    from: '(?:यांच्या)?कडून',
    received: '(?:चे पेमेंट )?(?:मिळाले|प्राप्त झाले)(?: आहेत?)?',
    toYou: '(?:यांनी|ने) (?:तुम्हाला|तुमच्या .{0,48}खात्यात)',
    sent: '(?:पाठवले|दिले|चे पेमेंट केले)(?: आहेत?)?',
    you: 'तुम्हाला',
  },
  {
    from: '(?:તરફ|પાસે)થી',
    received: '(?:મળ્યા|પ્રાપ્ત થયા)(?: છે)?',
    toYou: 'એ તમને',
    sent: '(?:મોકલ્યા|ચૂકવ્યા)(?: છે)?',
    you: 'તમને',
  },
  {
    from: '(?:এর )?(?:কাছ )?থেকে',
    received: 'পেয়েছেন|পাওয়া গেছে|প্রাপ্ত হয়েছে',
    toYou: 'আপনাকে',
    sent: 'পাঠিয়েছেন|পেমেন্ট করেছেন',
    you: 'আপনি',
  },
  {
    from: '(?:இ|என்பவரி)டமிருந்து|இலிருந்து',
    received: 'பெறப்பட்டது|பெற்றுள்ளீர்கள்|பெற்றீர்கள்',
    toYou: 'உங்களுக்கு',
    sent: '(?:அனுப்பி|செலுத்தி)(?:யுள்ளார்|னார்)',
    you: 'நீங்கள்',
  },
  {
    from: 'నుండి|నుంచి',
    received: 'అందుకున్నారు|అందింది|స్వీకరించబడింది',
    toYou: 'మీకు',
    sent: 'పంపారు|చెల్లించారు',
    you: 'మీరు|మీకు',
  },
  {
    from: '(?:ಅವರಿ|ಇ)ಂದ',
    received: 'ಸ್ವೀಕರಿಸ(?:ಿದ್ದೀರಿ|ಲಾಗಿದೆ)',
    toYou: '(?:ಅವರು )?ನಿಮಗೆ',
    sent: '(?:ಕಳುಹಿಸಿ|ಪಾವತಿಸಿ)ದ್ದಾರೆ',
    you: 'ನೀವು',
  },
  {
    from: '(?:എന്നയാളിൽ |ൽ )?നിന്ന്',
    received: 'ലഭിച്ചു',
    toYou: 'നിങ്ങൾക്ക്',
    sent: 'അയച്ചു|നൽകി',
    you: 'നിങ്ങൾക്ക്',
  },
];

function joinLanguages(role: keyof LanguageWords): string {
  return joinAlternatives(...LANGUAGES.map((words) => words[role])).normalize(
    'NFKC'
  );
}

export const INDIAN_RECEIVED = joinLanguages('received');
const FROM = joinLanguages('from');
// A count, as in "26 customers", makes the sentence a summary of the day.
const NAME = `(?![^\\n@₹(]{0,24}(?<!\\S)\\d{1,5} (?:[^ -~]|grahak|customer|payment)\\S* ${FROM} )${PAYER}(?: \\(\\S{1,64}@[a-z\\d.]{1,24}\\))?`;
const CHANNEL_OR_TIME = `(?:(?:${APP_NAME}|\\d{1,2}:\\d\\d [ap]m) (?:पर|द्वारा|वर|par) )?`;

export const INDIAN_SENTENCES = [
  // `₹20 Asha Rao से प्राप्त हुआ`
  createAmountFirstSentence(
    `^${AMOUNT} ${NAME} ${FROM} ${INDIAN_RECEIVED}।?`,
    INDIAN_RECEIVED
  ),
  // `आपको Asha Rao से ₹20 मिले` and `Paytm par ₹20 prapt hue`
  createPayerFirstSentence(
    `^(?:${joinLanguages('you')} )?${CHANNEL_OR_TIME}(?:${NAME}[ -]${FROM} ${CHANNEL_OR_TIME}|(?<= (?:पर|par) ))${AMOUNT} ${INDIAN_RECEIVED}।?`,
    INDIAN_RECEIVED
  ),
  // `Asha Rao ने आपको ₹20 भेजे`
  createPayerFirstSentence(
    `^${NAME} ${joinLanguages('toYou')} ${AMOUNT} ${joinLanguages('sent')}।?`,
    joinLanguages('sent')
  ),
];
