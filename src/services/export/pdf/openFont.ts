import {
  create,
  registerFormat,
  registerShaper,
  type Font,
} from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import { IndicShaper } from 'fontkit/shapers/IndicShaper';
import type { FileSystem } from '../../../types/device';
import type { ExportJob } from '../exportJob';

// fontkit's main entry would also bundle WOFF2's Brotli dictionary and six more shapers.
registerFormat(TTFFont);
registerShaper(IndicShaper);

/** PDF glyph space, which is also the design grid of every bundled font. */
export const UNITS_PER_EM = 1000;

// Opening its fonts is most of the work in a short statement, and those are sent in batches.
const openFonts = new WeakMap<FileSystem, Map<string, Font>>();

/**
 * fontkit decodes a font's lookup tables during its first layout, which would take
 * several time slices. Enabling one more feature per layout spreads that work out.
 */
async function decodeLookups(
  font: Font,
  scriptTag: string,
  job: ExportJob
): Promise<void> {
  const disabledFeatures = new Map(
    font.getAvailableFeatures(scriptTag, 'dflt').map((tag) => [tag, false])
  );
  for (const tag of [...disabledFeatures.keys()]) {
    await job.yieldIfDue();
    disabledFeatures.delete(tag);
    font.layout(' ', Object.fromEntries(disabledFeatures), scriptTag);
  }
}

/** Opens a bundled font once. `scriptTag` is absent for a font whose text is not shaped. */
export async function openFont(
  fileSystem: FileSystem,
  { fontName, scriptTag }: { fontName: string; scriptTag?: string },
  job: ExportJob
): Promise<Font> {
  const fontsByName = openFonts.get(fileSystem) ?? new Map<string, Font>();
  openFonts.set(fileSystem, fontsByName);
  const cachedFont = fontsByName.get(fontName);
  if (cachedFont) {
    return cachedFont;
  }
  const font = create(await fileSystem.readFont(`${fontName}.ttf`));
  if (font.type !== 'TTF' || font.unitsPerEm !== UNITS_PER_EM) {
    throw new Error(
      `fontName=${fontName} must be TrueType with unitsPerEm=${UNITS_PER_EM}`
    );
  }
  if (scriptTag) {
    await decodeLookups(font, scriptTag, job);
  }
  fontsByName.set(fontName, font);
  return font;
}
