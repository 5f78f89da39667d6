const FONT_URLS = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

const SCRIPT_RANGES = {
  NotoSansDevanagari: 'U+0900-097F',
  NotoSansBengali: 'U+0980-09FF',
  NotoSansGujarati: 'U+0A80-0AFF',
  NotoSansTamil: 'U+0B80-0BFF',
  NotoSansTelugu: 'U+0C00-0C7F',
  NotoSansKannada: 'U+0C80-0CFF',
};
const WEIGHT_SUFFIXES = { normal: '', bold: '_bold' };

function getFontUrl(fileName: string): string {
  const url = FONT_URLS[`../../assets/fonts/${fileName}`];
  if (!url) {
    throw new Error(`No bundled font for fileName=${fileName}`);
  }
  return url;
}

function addFontFaces(
  family: string,
  fileStem: string,
  unicodeRange?: string
): void {
  for (const [weight, suffix] of Object.entries(WEIGHT_SUFFIXES)) {
    document.fonts.add(
      new FontFace(family, `url(${getFontUrl(`${fileStem}${suffix}.ttf`)})`, {
        weight,
        unicodeRange,
      })
    );
  }
}

/** Registers each bundled family, with the other scripts standing in for Android's font fallback. */
export function registerFonts(): void {
  for (const family of ['NotoSans', ...Object.keys(SCRIPT_RANGES)]) {
    addFontFaces(family, family);
    for (const [fallback, range] of Object.entries(SCRIPT_RANGES)) {
      if (fallback !== family) {
        addFontFaces(family, fallback, range);
      }
    }
  }
}

export async function readFont(fileName: string): Promise<Uint8Array> {
  const response = await fetch(getFontUrl(fileName));
  return new Uint8Array(await response.arrayBuffer());
}
