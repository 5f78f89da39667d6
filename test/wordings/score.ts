import { isDeepStrictEqual, parseArgs } from 'node:util';
import { readFormatFile } from './formatFile';
import { parseFormat } from './parseFormat';

const MESSAGES_PER_FORMAT = 20;

function getOutcome({
  expected,
  actual,
  doubtfulPayment,
}: ReturnType<typeof parseFormat>[number]) {
  if (expected === null) {
    return actual ? 'falsePayment' : 'rejected';
  }
  if (actual === null) {
    return doubtfulPayment ? 'inReview' : 'dropped';
  }
  return isDeepStrictEqual(actual, expected) ? 'right' : 'wrong';
}

function scoreFile(filePath: string): void {
  const counts = {
    right: 0,
    wrong: 0,
    inReview: 0,
    dropped: 0,
    rejected: 0,
    falsePayment: 0,
  };
  for (const format of readFormatFile(filePath)) {
    const messages = parseFormat(format, MESSAGES_PER_FORMAT);
    messages.forEach((message) => counts[getOutcome(message)]++);
    const failure = messages.find(
      ({ expected, actual }) => !isDeepStrictEqual(actual, expected)
    );
    if (failure) {
      console.error(
        `${filePath}:${format.lineNumber}: ${getOutcome(failure)} ${JSON.stringify([failure.event, failure.actual])}`
      );
      process.exitCode = 1;
    }
  }
  const { right, wrong, inReview, dropped, rejected, falsePayment } = counts;
  console.log(
    `${filePath}: of ${right + wrong + inReview + dropped} payments, ${right} right, ${wrong} with a wrong field, ${inReview} in Review, ${dropped} dropped; of ${rejected + falsePayment} look-alikes, ${falsePayment} recorded`
  );
}

const { positionals: filePaths } = parseArgs({ allowPositionals: true });
try {
  if (filePaths.length === 0) {
    throw new Error('Usage: npm run -s test:wordings -- FILE...');
  }
  filePaths.forEach(scoreFile);
} catch (error) {
  console.error(error.message);
  process.exitCode = 2;
}
