import type { FileSystem } from '../../../types/device';
import { listRequiredFamilies } from './scriptRuns';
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

export function createFontSet(readFont: FileSystem['readFont']): FontSet {
  const fontsByName = new Map<string, SubsetFont>();
  return {
    async loadFonts(text, weight) {
      for (const family of listRequiredFamilies(text)) {
        const fontName = getFontName(family, weight);
        if (!fontsByName.has(fontName)) {
          const bytes = await readFont(`${fontName}.ttf`);
          fontsByName.set(
            fontName,
            createSubsetFont(fontName, `F${fontsByName.size}`, bytes)
          );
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
