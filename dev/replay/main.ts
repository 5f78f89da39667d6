import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { exportRangePdf } from '../../src/services/export';
import { parseCaseFile } from './replayCase';
import { runCase, type PhoneInspector } from './runCase';

const USAGE = 'Usage: npm run -s replay -- FILE [--pdf OUT]';
const ExitCode = { passed: 0, different: 1, invalidInput: 2 };

/** npm runs scripts from the project's root and keeps the caller's directory in INIT_CWD. */
function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

function createPdfWriter(outputPath: string): PhoneInspector {
  return async (phone, rows) => {
    const exportedPath = await exportRangePdf(phone.services, {
      from: rows[0]?.occurredAt ?? phone.getTime(),
      to: (rows.at(-1)?.occurredAt ?? phone.getTime()) + 1,
    });
    const contents = await phone.fileSystem
      .readFile(exportedPath)
      .arrayBuffer();
    await writeFile(outputPath, new Uint8Array(contents));
  };
}

async function runReplay(): Promise<number> {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: { pdf: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
  });
  if (options.help) {
    console.log(USAGE);
    return ExitCode.passed;
  }
  const [inputPath] = positionals;
  if (inputPath === undefined || positionals.length > 1) {
    throw new Error(`expected one FILE, got ${positionals.length}\n${USAGE}`);
  }

  const { cases, errors } = parseCaseFile(
    await readFile(resolveArgumentPath(inputPath), 'utf8')
  );
  errors.forEach((error) => console.error(`${inputPath}: ${error}`));
  if (cases.length === 0) {
    throw new Error(
      `${inputPath} has no case: expected one JSON object a line`
    );
  }
  const lastEventCase = cases
    .filter((replayCase) => 'events' in replayCase)
    .at(-1);
  const writePdf =
    options.pdf === undefined
      ? undefined
      : createPdfWriter(resolveArgumentPath(options.pdf));
  if (writePdf && !lastEventCase) {
    throw new Error(
      `--pdf needs a case with events, and ${inputPath} has none`
    );
  }

  let exitCode = ExitCode.passed;
  for (const replayCase of cases) {
    const { output, differences } = await runCase(
      replayCase,
      replayCase === lastEventCase ? writePdf : undefined
    );
    console.log(JSON.stringify(output));
    for (const difference of differences) {
      console.error(`${replayCase.id}: ${difference}`);
      exitCode = ExitCode.different;
    }
  }
  return errors.length > 0 ? ExitCode.invalidInput : exitCode;
}

runReplay().then(
  (exitCode) => {
    process.exitCode = exitCode;
  },
  (error: Error) => {
    console.error(`replay: ${error.message}`);
    process.exitCode = ExitCode.invalidInput;
  }
);
