import { fontFamilies } from '../../../theme';

export const BASE_FAMILY = fontFamilies.en;

const SCRIPTS = [
  { family: fontFamilies.hi, tag: 'dev2', block: '\\u0900-\\u097f' },
  { family: fontFamilies.bn, tag: 'bng2', block: '\\u0980-\\u09ff' },
  { family: fontFamilies.gu, tag: 'gjr2', block: '\\u0a80-\\u0aff' },
  { family: fontFamilies.ta, tag: 'tml2', block: '\\u0b80-\\u0bff' },
  { family: fontFamilies.te, tag: 'tel2', block: '\\u0c00-\\u0c7f' },
  { family: fontFamilies.kn, tag: 'knd2', block: '\\u0c80-\\u0cff' },
].map((script) => ({ ...script, pattern: new RegExp(`[${script.block}]`) }));

// A joiner stays with the run before it, whose conjuncts it controls.
const SCRIPT_RUN = new RegExp(
  [
    ...SCRIPTS.map(({ block }) => `[${block}][${block}\\u200c\\u200d]*`),
    `[^${SCRIPTS.map(({ block }) => block).join('')}]+`,
  ].join('|'),
  'g'
);

export interface ScriptRun {
  text: string;
  family: string;
}

/** Splits `text` into runs that one font each can draw. */
export function splitScriptRuns(text: string): ScriptRun[] {
  return (text.match(SCRIPT_RUN) ?? []).map((runText) => ({
    text: runText,
    family:
      SCRIPTS.find(({ pattern }) => pattern.test(runText))?.family ??
      BASE_FAMILY,
  }));
}

/** `tag` is the OpenType script tag, absent for the base font, whose text is not shaped. */
export function listRequiredScripts(
  text: string
): { family: string; tag?: string }[] {
  return [
    { family: BASE_FAMILY },
    ...SCRIPTS.filter(({ pattern }) => pattern.test(text)),
  ];
}

// A character with its marks and the consonants that a virama joins to it. The
// bound keeps a syllable narrower than a column, whatever was typed.
const SYLLABLE =
  /.(?:[\u094d\u09cd\u0acd\u0c4d\u0ccd]\u200d?.|\p{M}|\u200c|\u200d){0,6}/gu;

/** Splits a word at the points where a line may break without changing a letter's shape. */
export function splitSyllables(word: string): string[] {
  return word.match(SYLLABLE) ?? [];
}
