import type { Font, Glyph, GlyphPosition } from 'fontkit/core';
import { memoizeByString } from '../../../utils/memoize';
import type { FontSet, FontWeight } from './fontSet';
import { UNITS_PER_EM } from './openFont';
import { BASE_FAMILY, splitScriptRuns } from './scriptRuns';
import type { SubsetFont } from './subsetFont';

// Characters that the base font draws one to one: ASCII, ₹ and the en dash.
const PLAIN_WORD = /^[ -~₹–]*$/;
// Mathematical and fullwidth letters, which people use to style their names.
const STYLED_LETTER = /\ud835[\udc00-\udfff]|[\uff01-\uff5e]/g;
// Control and format characters, variation selectors and emoji. No bundled font has emoji.
const UNDRAWN_CHARACTER =
  /[\p{Cc}\p{Cf}\u2190-\u21ff\u2300-\u23ff\u25a0-\u27bf\u2b00-\u2bff\u{1f000}-\u{1faff}]|[\ufe00-\ufe0f]|\u20e3/gu;

/** Consecutive glyphs that share a font and a vertical offset. */
export interface GlyphSpan {
  /** The operators that select the font and the text rise. */
  textState: string;
  /** The inside of a `[( … )] TJ` operand: character codes, with `)adjustment(` between them. */
  codes: string;
  /** In em. */
  width: number;
}

export interface ShapedWord {
  text: string;
  spans: GlyphSpan[];
  /** In em. */
  width: number;
  /** True when the glyphs alone copy as `text`. */
  isPlain: boolean;
}

function formatTextState(font: SubsetFont, yOffset: number): string {
  return `/${font.resourceName} 1 Tf ${yOffset / UNITS_PER_EM} Ts`;
}

function layOutGlyphs(
  font: Font,
  text: string
): { glyphs: Glyph[]; positions: GlyphPosition[] } {
  try {
    return font.layout(text);
  } catch {
    // One name that fontkit cannot shape must not fail the statement, so it is drawn unshaped.
    return { glyphs: font.glyphsForString(text), positions: [] };
  }
}

function formatAdjustment(units: number): string {
  return units === 0 ? '' : `)${units}(`;
}

/** Joins neighbouring spans that have the same text state. */
export function mergeSpans(spans: readonly GlyphSpan[]): GlyphSpan[] {
  const merged: GlyphSpan[] = [];
  for (const { textState, codes, width } of spans) {
    const previous = merged[merged.length - 1];
    if (previous?.textState === textState) {
      previous.codes += codes;
      previous.width += width;
    } else {
      merged.push({ textState, codes, width });
    }
  }
  return merged;
}

function shapeIndicRun(font: SubsetFont, text: string): GlyphSpan[] {
  const { glyphs, positions } = layOutGlyphs(font.font, text);
  const spans = glyphs.map((glyph, index) => {
    const {
      xAdvance = glyph.advanceWidth,
      xOffset = 0,
      yOffset = 0,
    } = positions[index] ?? {};
    return {
      textState: formatTextState(font, yOffset),
      // TJ subtracts each adjustment from the current position.
      codes:
        formatAdjustment(-xOffset) +
        font.includeGlyph(glyph) +
        formatAdjustment(xOffset + glyph.advanceWidth - xAdvance),
      width: xAdvance / UNITS_PER_EM,
    };
  });
  return mergeSpans(spans);
}

/** Returns a cached function that shapes one word. Its fonts must have been loaded. */
export function createWordShaper(
  fonts: FontSet,
  weight: FontWeight
): (word: string) => ShapedWord {
  const getBaseGlyph = memoizeByString((character) => {
    const font = fonts.getFont(BASE_FAMILY, weight);
    const glyph = font.font.glyphForCodePoint(character.codePointAt(0) ?? 0);
    return { code: font.includeGlyph(glyph), width: glyph.advanceWidth };
  });

  // Latin text and digits need no OpenType layout. Skipping it is what makes the
  // words that never repeat, such as references and amounts, cheap.
  function shapeBaseRun(text: string): GlyphSpan {
    let codes = '';
    let width = 0;
    for (const character of text) {
      const glyph = getBaseGlyph(character);
      codes += glyph.code;
      width += glyph.width;
    }
    return {
      textState: formatTextState(fonts.getFont(BASE_FAMILY, weight), 0),
      codes,
      width: width / UNITS_PER_EM,
    };
  }

  return memoizeByString((text) => {
    if (PLAIN_WORD.test(text)) {
      const span = shapeBaseRun(text);
      return { text, spans: [span], width: span.width, isPlain: true };
    }
    const spans = splitScriptRuns(text).flatMap((run) =>
      run.family === BASE_FAMILY
        ? shapeBaseRun(
            run.text
              .replace(STYLED_LETTER, (letter) => letter.normalize('NFKC'))
              .replace(UNDRAWN_CHARACTER, '')
              .normalize('NFC')
          )
        : shapeIndicRun(fonts.getFont(run.family, weight), run.text)
    );
    const width = spans.reduce((sum, span) => sum + span.width, 0);
    return { text, spans, width, isPlain: false };
  });
}
