import { readdirSync, readFileSync } from 'node:fs';
import { create, registerFormat, type Font } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import { loadCatalog } from '../../../src/locales';
import { fontFamilies } from '../../../src/theme';
import { LANGUAGES, type Language } from '../../../src/types/settings';

registerFormat(TTFFont);

const SCRIPTS: Record<Language, string> = {
  en: 'Latin',
  hi: 'Devanagari',
  mr: 'Devanagari',
  gu: 'Gujarati',
  ta: 'Tamil',
  te: 'Telugu',
  kn: 'Kannada',
  bn: 'Bengali',
};

type Message = [key: string, text: string];

function flattenCatalog(section: object, prefix = ''): Message[] {
  return Object.entries(section).flatMap(([name, value]): Message[] =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenCatalog(value, `${prefix}${name}.`)
  );
}

function listKeys(messages: Message[]): string[] {
  return messages.map(([key]) => key).sort();
}

function getPlaceholdersByKey(messages: Message[]) {
  return Object.fromEntries(
    messages.map(([key, text]) => [key, text.match(/{+[^{}]*}+/g)?.sort()])
  );
}

/** Matches the keys that `src` names. A substitution in a template literal stands for one segment. */
function buildUsedKeyPattern(): RegExp {
  const patterns = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path))
    .flatMap(
      (path) =>
        readFileSync(`src/${path}`, 'utf8').match(
          /(?<=['`])\w+(\.(\w+|\$\{[^}]+\}))+(?=['`])/g
        ) ?? []
    )
    .map((key) => key.replace(/\$\{[^}]+\}/g, '\\w+').replaceAll('.', '\\.'));
  return new RegExp(`^(${patterns.join('|')})(_one|_other)?$`);
}

const englishMessages = flattenCatalog(loadCatalog('en'));

test('the source uses every key', () => {
  const usedKeyPattern = buildUsedKeyPattern();

  expect(
    listKeys(englishMessages).filter((key) => !usedKeyPattern.test(key))
  ).toEqual([]);
});

// Without Intl.PluralRules, as on Hermes, `_one` is count=1. With it, some languages add count=0.
test('every singular form shows its count', () => {
  expect(
    englishMessages.filter(
      ([key, text]) => key.endsWith('_one') && !text.includes('{{count}}')
    )
  ).toEqual([]);
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))(
  'the %s translation',
  (language) => {
    const messages = flattenCatalog(loadCatalog(language));

    test('has exactly the English keys', () => {
      expect(listKeys(messages)).toEqual(listKeys(englishMessages));
    });

    test('has exactly the English placeholders', () => {
      expect(getPlaceholdersByKey(messages)).toEqual(
        getPlaceholdersByKey(englishMessages)
      );
    });
  }
);

describe.each(LANGUAGES)('the %s catalog', (language) => {
  const messages = flattenCatalog(loadCatalog(language));
  const findMessages = (pattern: RegExp) =>
    messages.filter(([, text]) => pattern.test(text));

  test('has no blank message', () => {
    expect(findMessages(/^\s*$/)).toEqual([]);
  });

  test('has only ASCII digits', () => {
    expect(findMessages(/(?!\d)\p{Nd}/u)).toEqual([]);
  });

  test('has no character of another script', () => {
    const allowedClasses = [
      SCRIPTS[language],
      'Latin',
      'Common',
      'Inherited',
    ].map((script) => `\\p{Script=${script}}`);

    expect(
      findMessages(new RegExp(`[^${allowedClasses.join('')}]`, 'u'))
    ).toEqual([]);
  });

  test.each([
    `${fontFamilies[language]}.ttf`,
    `${fontFamilies[language]}_bold.ttf`,
  ])('has only characters that %s draws', (fileName) => {
    const font = create(readFileSync(`assets/fonts/${fileName}`)) as Font;
    const characters = new Set(messages.flatMap(([, text]) => [...text]));

    expect(
      [...characters].filter(
        (character) => !font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)
      )
    ).toEqual([]);
  });
});
