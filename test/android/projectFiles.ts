import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** Paths are relative to the repository root, where .ci/android runs. */
export const SOURCE_DIRECTORY = 'android/app/src';
export const KOTLIN_DIRECTORY = `${SOURCE_DIRECTORY}/main/java`;
export const OUTPUT_DIRECTORY = 'build/android';

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((entry) => path.join(directory, entry))
    .filter((entry) => statSync(entry).isFile());
}

/** Returns the first capture group of every match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}
