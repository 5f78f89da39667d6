import { findMaximum } from '../../../utils/collections';
import type { PaperColor } from '../paperColors';
import type { FontSet, FontWeight } from './fontSet';
import { encodeUtf16Hex, roundNumber } from './pdfSyntax';
import { splitSyllables } from './scriptRuns';
import {
  createWordShaper,
  mergeSpans,
  type GlyphSpan,
  type ShapedWord,
} from './wordShaper';

// Leaves room for the vowel signs above and below Indian scripts.
const LINE_HEIGHT_EM = 1.45;
/** A word that fits at this fraction of the font size is shrunk. A longer one is split. */
const MIN_FONT_SCALE = 0.65;
/** Keeps the tallest row within a page. Only text made of the widest glyphs exceeds it. */
const MAX_LINE_COUNT = 35;

export interface TextStyle {
  fontSize: number;
  weight: FontWeight;
  color: PaperColor;
  alignment?: 'left' | 'center' | 'right';
}

export interface Line {
  /** Distance from the block's left edge, in points. */
  offset: number;
  /** One per `TJ` operator. */
  spans: GlyphSpan[];
  /** What a reader copies, as UTF-16 hex. Null when the glyphs already say it. */
  actualText: string | null;
}

/** Wrapped text, ready to draw at any position. */
export interface TextBlock {
  lines: Line[];
  fontSize: number;
  lineHeight: number;
  height: number;
  color: PaperColor;
}

export interface Typesetter {
  /** Wraps `text` to `width` points. Its fonts must have been loaded. */
  layOutText(text: string, style: TextStyle, width: number): TextBlock;
  /** Loads the fonts for `text`, then wraps it. */
  prepareText(
    text: string,
    style: TextStyle,
    width: number
  ): Promise<TextBlock>;
  loadFonts: FontSet['loadFonts'];
}

type ShapeWord = (word: string) => ShapedWord;

/** Fills lines of `maxWidth` em greedily, with `separator` between the items of a line. */
function fillLines(
  items: readonly ShapedWord[],
  separator: ShapedWord,
  maxWidth: number
): ShapedWord[][] {
  const lines: ShapedWord[][] = [];
  let lineWidth = 0;
  for (const item of items) {
    const line = lines[lines.length - 1];
    lineWidth += separator.width + item.width;
    if (line && lineWidth <= maxWidth) {
      line.push(separator, item);
    } else {
      lines.push([item]);
      lineWidth = item.width;
    }
  }
  return lines;
}

function joinText(words: readonly ShapedWord[]): string {
  return words.map((word) => word.text).join('');
}

function shapeWords(text: string, shapeWord: ShapeWord): ShapedWord[] {
  const words = (text.match(/\S+/g) ?? []).map(shapeWord);
  // Emoji are not drawn, so text with nothing else would leave no mark to see or copy.
  return words.some((word) => word.width > 0)
    ? words
    : words.map((word) => ({ ...shapeWord('\ufffd'), text: word.text }));
}

function splitLongWord(
  word: ShapedWord,
  maxWidth: number,
  shapeWord: ShapeWord
): ShapedWord[] {
  const syllables = splitSyllables(word.text).map(shapeWord);
  return fillLines(syllables, shapeWord(''), maxWidth).map((part) =>
    shapeWord(joinText(part))
  );
}

const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

function wrapText(
  text: string,
  style: TextStyle,
  width: number,
  shapeWord: ShapeWord
): TextBlock {
  const maxWidth = width / style.fontSize;
  const words = shapeWords(text, shapeWord).flatMap((word) =>
    word.width * MIN_FONT_SCALE > maxWidth
      ? splitLongWord(word, maxWidth, shapeWord)
      : word
  );
  const lineWidth = Math.max(
    maxWidth,
    findMaximum(words, (word) => word.width)
  );
  const fontSize = width / lineWidth;
  const wordsByLine = fillLines(words, shapeWord(' '), lineWidth);
  if (wordsByLine.length > MAX_LINE_COUNT) {
    wordsByLine.splice(MAX_LINE_COUNT - 1, Infinity, [shapeWord('…')]);
  }
  const lines = wordsByLine.map((lineWords) => ({
    offset:
      lineWords.reduce((rest, word) => rest - word.width * fontSize, width) *
      ALIGNMENT_FRACTIONS[style.alignment ?? 'left'],
    spans: mergeSpans(lineWords.flatMap((word) => word.spans)),
    // Shaping reorders and merges letters, so the glyphs of an Indian script copy wrongly.
    actualText: lineWords.every((word) => word.isPlain)
      ? null
      : encodeUtf16Hex(joinText(lineWords)),
  }));
  const lineHeight = style.fontSize * LINE_HEIGHT_EM;
  return {
    lines,
    fontSize: roundNumber(fontSize),
    lineHeight,
    height: lines.length * lineHeight,
    color: style.color,
  };
}

export function createTypesetter(fonts: FontSet): Typesetter {
  const shapers = {
    regular: createWordShaper(fonts, 'regular'),
    bold: createWordShaper(fonts, 'bold'),
  };
  const layOutText: Typesetter['layOutText'] = (text, style, width) =>
    wrapText(text, style, width, shapers[style.weight]);
  return {
    layOutText,
    loadFonts: fonts.loadFonts,
    async prepareText(text, style, width) {
      await fonts.loadFonts(text, style.weight);
      return layOutText(text, style, width);
    },
  };
}
