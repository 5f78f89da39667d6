import type { FileSystem } from '../../../types/device';
import type { ExportJob } from '../exportJob';
import { openFont } from './openFont';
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

export function createFontSet(fileSystem: FileSystem, job: ExportJob): FontSet {
  const fontsByName = new Map<string, SubsetFont>();
  return {
    async loadFonts(text, weight) {
      for (const { family, tag } of listRequiredScripts(text)) {
        await job.yieldIfDue();
        const fontName = getFontName(family, weight);
        if (!fontsByName.has(fontName)) {
          const font = await openFont(
            fileSystem,
            { fontName, scriptTag: tag },
            job
          );
          fontsByName.set(
            fontName,
            createSubsetFont(fontName, `F${fontsByName.size}`, font)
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
