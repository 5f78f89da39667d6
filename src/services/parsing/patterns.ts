import { memoizeByString } from '../../utils/memoize';

/** Returns the source of a group that matches any of `alternatives`. */
export function joinAlternatives(...alternatives: string[]): string {
  return `(?:${alternatives.join('|')})`;
}

/** Returns the source of a group that matches any of `alternatives` as whole Latin words. */
export function joinWords(...alternatives: string[]): string {
  return `\\b${joinAlternatives(...alternatives)}\\b`;
}

/** Compiles a case-insensitive pattern that matches any of `alternatives`. */
export function compilePattern(...alternatives: string[]): RegExp {
  return new RegExp(alternatives.join('|'), 'i');
}

/** Compiles `source` on first use, so that a cold start pays only for the app that posted. */
export const getCachedPattern = memoizeByString(compilePattern);

/** As `compilePattern`, for use with `replace`, `match` and `matchAll`. */
export function compileGlobalPattern(...alternatives: string[]): RegExp {
  return new RegExp(alternatives.join('|'), 'gi');
}

export function createWordSet(spaceSeparatedWords: string): Set<string> {
  return new Set(spaceSeparatedWords.split(/\s+/));
}

/** Returns `text` up to the first match of `pattern`, or all of it. */
export function cutAtPattern(text: string, pattern: RegExp): string {
  const index = text.search(pattern);
  return index < 0 ? text : text.slice(0, index);
}
