import { readdirSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { readFormatFile } from './formatFile';
import { parseEvent, parseFormat } from './parseFormat';

const FORMAT_DIRECTORY = path.join(__dirname, 'formats');
const MESSAGES_PER_FORMAT = 5;

function parseFile(fileName: string) {
  return readFormatFile(path.join(FORMAT_DIRECTORY, fileName)).flatMap(
    (format) => parseFormat(format, MESSAGES_PER_FORMAT)
  );
}

test.each(readdirSync(FORMAT_DIRECTORY))(
  'every message of %s is read as labelled',
  (fileName) => {
    const messages = parseFile(fileName);

    expect(messages).not.toHaveLength(0);
    expect(
      messages.filter(
        ({ actual, expected }) => !isDeepStrictEqual(actual, expected)
      )
    ).toEqual([]);
  }
);

test('a message kept for Review is read the same way again', () => {
  const items = readdirSync(FORMAT_DIRECTORY)
    .flatMap(parseFile)
    .flatMap(({ doubtfulPayment }) => doubtfulPayment ?? [])
    .filter(({ reason }) => reason !== 'chatStyle');

  expect(items).not.toHaveLength(0);
  expect(
    items.filter(
      ({ retainedEvent }) => parseEvent(retainedEvent).kind !== 'review'
    )
  ).toEqual([]);
});
