import paymentApps from '../../../assets/paymentApps.json';
import type { ParserRule } from '../../types/parserRule';
import type { UpiApp } from '../../types/records';
import { INDIAN_SENTENCES } from './notifications/indianSentences';
import type { Sentence } from './notifications/phrases';
import {
  ENGLISH_SENTENCES,
  SENT_TO_YOU,
  SENT_TO_YOU_IN_CHAT,
  SENTENCES_ACROSS_FIELDS,
} from './notifications/sentences';
import { getTitlePattern } from './notifications/titles';

/** Raise it with every change to the rules or the SMS grammar. */
export const RULES_VERSION = 2;

type PackageName = keyof typeof paymentApps;
type Field = ParserRule['field'];
/** The first match wins, so a title that states the payment outranks any text. */
type SentencesByField = Partial<Record<Field, Sentence[]>>;

const SENTENCES = [...ENGLISH_SENTENCES, ...INDIAN_SENTENCES];
const CHAT_STYLE = [SENT_TO_YOU, SENT_TO_YOU_IN_CHAT];

const DEFAULT_SENTENCES: SentencesByField = {
  title: SENTENCES,
  text: SENTENCES,
  titleAndText: SENTENCES_ACROSS_FIELDS,
};

const APP_SENTENCES: Partial<Record<PackageName, SentencesByField>> = {
  'com.phonepe.app': {
    title: SENTENCES,
    text: [...SENTENCES, SENT_TO_YOU],
    titleAndText: [...SENTENCES_ACROSS_FIELDS, SENT_TO_YOU_IN_CHAT],
  },
  // The text is the payer's note.
  'com.google.android.apps.nbu.paisa.user': { title: SENTENCES },
};

function createRules(packageName: PackageName): ParserRule[] {
  const sentencesByField = APP_SENTENCES[packageName] ?? DEFAULT_SENTENCES;
  return Object.entries(sentencesByField).flatMap(([field, sentences]) =>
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
