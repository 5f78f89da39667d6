import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { groupByKey } from '../../src/utils/collections';

/** In points from the page's bottom left corner. */
export interface PdfTextItem {
  text: string;
  left: number;
  right: number;
  baseline: number;
}

/** Returns each page's text items. pdf.js runs in a child process because Jest cannot load it. */
export function readPdfItems(bytes: Uint8Array): PdfTextItem[][] {
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'pdfReader.mts')],
    { input: bytes, encoding: 'utf8', maxBuffer: Infinity }
  );
  return JSON.parse(output);
}

/** Returns each page's lines: the items on one baseline, left to right, joined by spaces. */
export function readPdfLines(bytes: Uint8Array): string[][] {
  return readPdfItems(bytes).map((items) =>
    [...groupByKey(items, (item) => Math.round(item.baseline)).values()].map(
      (line) =>
        line
          .sort((first, second) => first.left - second.left)
          .map((item) => item.text)
          .join(' ')
    )
  );
}
