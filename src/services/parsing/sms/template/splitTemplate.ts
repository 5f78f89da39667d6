import { compileGlobalPattern, cutAtPattern } from '../../patterns';
import { CURRENCY, NAME_ABBREVIATION } from '../../vocabulary';
import { ADVICE_START } from '../../words/adviceWords';
import { classifySentence } from './sentenceKind';

export interface TemplateParts {
  /** The sentences about the transaction, one a line. */
  statement: string;
  /** The statement with the greetings, asides and signature around it. */
  textWithoutAdvice: string;
}

const ABBREVIATION = `(?:\\b(?:${NAME_ABBREVIATION}|rs|inr|no|ref|ac|acct|amt|avl|avail|clr|bal|dt|id|txn|re?cv?d|incl)|रु|रू|सं|नं|क्र|दि)`;
// "Cr." also ends the sentence of a balance.
const INNER_DOT = `\\.(?:(?=\\.*\\d)|(?<=${ABBREVIATION}\\.)|(?<=\\b[cd]r\\.)(?= ?(?:${CURRENCY}|(?:to|in|by|from|with)\\b)))`;
const SENTENCE = compileGlobalPattern(`(?:[^.!?।\\n]|${INNER_DOT})+[.!?।]*`);
// Banks often put no full stop before their signature, or after the reference.
const UNPUNCTUATED_FOOTER =
  /^\d{12}\)?[ ,;]{0,2}(?=[A-Z][a-z]|[A-Z]+\.?$)|^(?:[^.\n]|\.\d)*?[-|](?=[^\d|.\n]{0,80}(?:[.\n]|$))/;

function breakBeforeFooter(template: string, lastFactIndex: number): string {
  return (
    template.slice(0, lastFactIndex) +
    template.slice(lastFactIndex).replace(UNPUNCTUATED_FOOTER, '$&\n')
  );
}

/** `factIndexes` are the positions in `template` of the amount, the reference and the payer. */
export function splitTemplate(
  template: string,
  factIndexes: number[]
): TemplateParts {
  const statement: string[] = [];
  const textWithoutAdvice: string[] = [];
  const lastFactIndex = Math.max(0, ...factIndexes);
  const sentences = breakBeforeFooter(template, lastFactIndex).matchAll(
    SENTENCE
  );
  for (const { 0: sentence, index } of sentences) {
    const factIndex = Math.max(
      ...factIndexes.filter((candidate) => candidate < index + sentence.length)
    );
    // Advice can only follow the sentence's last fact.
    const head = sentence.slice(0, Math.max(factIndex - index, 0));
    const text = head + cutAtPattern(sentence.slice(head.length), ADVICE_START);
    const kind =
      factIndex >= index
        ? 'statement'
        : classifySentence(sentence, text, index > lastFactIndex);
    if (kind !== 'advice') {
      textWithoutAdvice.push(text.trim());
    }
    if (kind === 'statement') {
      statement.push(text.trim());
    }
  }
  return {
    statement: statement.join('\n'),
    textWithoutAdvice: textWithoutAdvice.join('\n'),
  };
}
