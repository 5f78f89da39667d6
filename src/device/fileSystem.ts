import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  readFileAssets,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../types/device';

// Built into Hermes, but missing from React Native's type declarations.
declare function atob(base64: string): string;

/** react-native-share's FileProvider serves everything under the cache directory. */
function getExportDirectory(): string {
  return `${CachesDirectoryPath}/exports`;
}

function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}

export const fileSystem: FileSystem = {
  async createExportFile(fileName) {
    const path = `${getExportDirectory()}/${fileName}`;
    await mkdir(getExportDirectory());
    await writeFile(path, '');
    return path;
  },
  appendText: (path, text) => appendFile(path, text, 'utf8'),
  appendBase64: (path, base64) => appendFile(path, base64, 'base64'),
  async clearExportCache() {
    if (await exists(getExportDirectory())) {
      await unlink(getExportDirectory());
    }
  },
  readFont: async (fileName) =>
    decodeBase64(await readFileAssets(`fonts/${fileName}`, 'base64')),
};
