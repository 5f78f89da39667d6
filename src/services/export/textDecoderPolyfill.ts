/** Decodes ASCII for fontkit's table tags, and UTF-8 for libraries that detect the global. */
class MinimalTextDecoder {
  constructor(encoding = 'utf-8') {
    if (!/^(ascii|utf-?8)$/i.test(encoding)) {
      throw new RangeError(`Unsupported encoding=${encoding}`);
    }
  }

  decode(input: ArrayBuffer | Uint8Array = new Uint8Array()): string {
    const escapes = Array.from(
      new Uint8Array(input),
      (byte) => `%${byte.toString(16).padStart(2, '0')}`
    );
    return decodeURIComponent(escapes.join(''));
  }
}

/** Hermes in React Native 0.86 has no `TextDecoder`, and fontkit constructs one as it loads. */
export function installTextDecoder(): void {
  if (!('TextDecoder' in globalThis)) {
    Object.assign(globalThis, { TextDecoder: MinimalTextDecoder });
  }
}
