import { zlibSync } from 'fflate';
import type { Font, Glyph } from 'fontkit/core';
import { PDFString, type PDFContext, type PDFRef } from 'pdf-lib';
import { splitIntoChunks } from '../../../utils/collections';
import { encodeCharacterCode, encodeUtf16Hex, formatHex16 } from './pdfSyntax';

const MAX_CMAP_BLOCK_ENTRIES = 100;
const SYMBOLIC_FLAG = 4;
// A subset font's name starts with six capital letters and a plus sign.
const SUBSET_TAG = 'KHANAK+';

/** A bundled font, embedded with only the glyphs that the document uses. */
export interface SubsetFont {
  /** The font's key in a page's resources. */
  resourceName: string;
  font: Font;
  /** Adds `glyph` to the subset and returns its character code, encoded for a literal string. */
  includeGlyph(glyph: Glyph): string;
  /** Call after the last `includeGlyph`. */
  embedInto(context: PDFContext): PDFRef;
}

/** Maps character codes to text for readers that ignore ActualText. */
function buildToUnicodeCmap(glyphs: readonly Glyph[]): string {
  const entries = glyphs.flatMap(({ codePoints }, code) =>
    codePoints.length > 0
      ? `<${formatHex16(code)}> <${encodeUtf16Hex(String.fromCodePoint(...codePoints))}>`
      : []
  );
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...splitIntoChunks(entries, MAX_CMAP_BLOCK_ENTRIES).map(
      (block) => `${block.length} beginbfchar\n${block.join('\n')}\nendbfchar`
    ),
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

export function createSubsetFont(
  fontName: string,
  resourceName: string,
  font: Font
): SubsetFont {
  const subset = font.createSubset();
  // Indexed by character code. Code 0 is the missing-glyph box.
  const glyphs = [font.getGlyph(0)];

  return {
    resourceName,
    font,
    includeGlyph(glyph) {
      const code = subset.includeGlyph(glyph);
      glyphs[code] ??= glyph;
      return encodeCharacterCode(code);
    },
    embedInto(context) {
      const { minX, minY, maxX, maxY } = font.bbox;
      const program = subset.encode();
      const fontFile = context.stream(zlibSync(program), {
        Filter: 'FlateDecode',
        Length1: program.length,
      });
      const descriptor = context.obj({
        Type: 'FontDescriptor',
        FontName: SUBSET_TAG + fontName,
        Flags: SYMBOLIC_FLAG,
        FontBBox: [minX, minY, maxX, maxY],
        ItalicAngle: 0,
        Ascent: font.ascent,
        Descent: font.descent,
        CapHeight: font.capHeight,
        StemV: 0,
        FontFile2: context.register(fontFile),
      });
      const cidFont = context.obj({
        Type: 'Font',
        Subtype: 'CIDFontType2',
        BaseFont: SUBSET_TAG + fontName,
        CIDSystemInfo: {
          Registry: PDFString.of('Adobe'),
          Ordering: PDFString.of('Identity'),
          Supplement: 0,
        },
        CIDToGIDMap: 'Identity',
        FontDescriptor: context.register(descriptor),
        W: [0, glyphs.map((glyph) => glyph.advanceWidth)],
      });
      return context.register(
        context.obj({
          Type: 'Font',
          Subtype: 'Type0',
          BaseFont: SUBSET_TAG + fontName,
          Encoding: 'Identity-H',
          DescendantFonts: [context.register(cidFont)],
          ToUnicode: context.register(
            context.stream(buildToUnicodeCmap(glyphs))
          ),
        })
      );
    },
  };
}
