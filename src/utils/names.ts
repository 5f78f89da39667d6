const TITLES = new Set([
  ...[
    'mr',
    'mrs',
    'ms',
    'miss',
    'dr',
    'shri',
    'shree',
    'sri',
    'smt',
    'kum',
    'km',
    'master',
    'prof',
  ],
  ...['श्री', 'श्रीमती', 'सौ', 'डॉ', 'શ્રી'],
]);
const WORD_SEPARATORS = /[\s.,/()_-]+/;
const FIRM_PREFIX = /^m\/s\b/i;

/** Returns the form in which party names are compared: no case, spacing or joiners. */
export function createNameKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\u200b-\u200d]+/g, '');
}

export function containsUpiAddress(text: string): boolean {
  return text.includes('@');
}

/** Splits a name into its words, without titles, numbers and masked digits. */
export function splitNameWords(name: string): string[] {
  return name
    .replace(FIRM_PREFIX, '')
    .split(/\s+/)
    .filter((token) => !containsUpiAddress(token))
    .join(' ')
    .split(WORD_SEPARATORS)
    .filter(
      (word) =>
        word !== '' &&
        !/^[x*+]*\d+$/i.test(word) &&
        !TITLES.has(word.toLowerCase())
    );
}
