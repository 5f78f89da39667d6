/** Returns the source of a group that matches any of `alternatives`. */
export function joinAlternatives(...alternatives: string[]): string {
  return `(?:${alternatives.join('|')})`;
}

/** Compiles a case-insensitive pattern that matches any of `alternatives`. */
export function compilePattern(...alternatives: string[]): RegExp {
  return new RegExp(alternatives.join('|'), 'i');
}
