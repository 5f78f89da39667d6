import { readdirSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { readFormatFile } from './formatFile';
import { parseFormat } from './parseFormat';

const FORMAT_DIRECTORY = path.join(__dirname, 'formats');
const MESSAGES_PER_FORMAT = 5;

test.each(readdirSync(FORMAT_DIRECTORY))(
  'every message of %s is read as labelled',
  (fileName) => {
    const messages = readFormatFile(
      path.join(FORMAT_DIRECTORY, fileName)
    ).flatMap((format) => parseFormat(format, MESSAGES_PER_FORMAT));

    expect(messages).not.toHaveLength(0);
    expect(
      messages.filter(
        ({ actual, expected }) => !isDeepStrictEqual(actual, expected)
      )
    ).toEqual([]);
  }
);
