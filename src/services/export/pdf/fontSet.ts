import type { Font } from 'fontkit/core';
import type { FileSystem } from '../../../types/device';
import type { ExportJob } from '../exportJob';
import { listRequiredScripts } from './scriptRuns';
import { createSubsetFont, type SubsetFont } from './subsetFont';

export type FontWeight = 'regular' | 'bold';

/** The fonts of one document. Only those that its text needs are read. */
export interface FontSet {
  loadFonts(text: string, weight: FontWeight): Promise<void>;
  /** Throws unless `loadFonts` has loaded it. */
  getFont(family: string, weight: FontWeight): SubsetFont;
  listFonts(): SubsetFont[];
}

function getFontName(family: string, weight: FontWeight): string {
  return weight === 'bold' ? `${family}_bold` : family;
}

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

export function createFontSet(
  readFont: FileSystem['readFont'],
  job: ExportJob
): FontSet {
  const fontsByName = new Map<string, SubsetFont>();
  return {
    async loadFonts(text, weight) {
      for (const { family, tag } of listRequiredScripts(text)) {
        await job.yieldIfDue();
        const fontName = getFontName(family, weight);
        if (!fontsByName.has(fontName)) {
          const bytes = await readFont(`${fontName}.ttf`);
          const subset = createSubsetFont(
            fontName,
            `F${fontsByName.size}`,
            bytes
          );
          fontsByName.set(fontName, subset);
          if (tag) {
            await decodeLookups(subset.font, tag, job);
          }
        }
      }
    },
    getFont(family, weight) {
      const font = fontsByName.get(getFontName(family, weight));
      if (!font) {
        throw new Error(`Font not loaded: family=${family}, weight=${weight}`);
      }
      return font;
    },
    listFonts: () => [...fontsByName.values()],
  };
}
