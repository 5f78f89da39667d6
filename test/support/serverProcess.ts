import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { serverSettingsSchema } from '../../server/settings';
import { waitUntil } from './waitUntil';

const PROJECT_DIRECTORY = join(__filename, '../../..');
const LISTENING_MESSAGE = /listening at (http:\/\/[\d.:]+)"/;
// Blank means unset, so no setting leaks in from the developer's shell.
const BLANK_SETTINGS = Object.fromEntries(
  Object.keys(serverSettingsSchema.shape).map((name) => [name, ''])
);

export type ServerEnvironment = Partial<
  Record<keyof typeof serverSettingsSchema.shape, string>
>;

export interface ScriptProcess {
  /** Standard output and standard error so far. */
  getOutput(): string;
  hasExited(): boolean;
  /** Resolves to the exit code, or to null if a signal ended the process. */
  waitForExit(): Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface ServerProcess extends ScriptProcess {
  url: string;
}

export function spawnScript(
  scriptPath: string,
  settings: ServerEnvironment
): ScriptProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...BLANK_SETTINGS, ...settings },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => {
      output += chunk;
    });
  }
  const exitCode = once(child, 'close').then(() => child.exitCode);
  return {
    getOutput: () => output,
    hasExited: () => child.exitCode !== null,
    waitForExit: () => exitCode,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Runs server/main.ts on a free loopback port. */
export async function startServerProcess(
  settings: ServerEnvironment
): Promise<ServerProcess> {
  const server = spawnScript('server/main.ts', { PORT: '0', ...settings });
  const findUrl = () => LISTENING_MESSAGE.exec(server.getOutput())?.[1];
  try {
    const url = await waitUntil(() => {
      if (server.hasExited()) {
        throw new Error(`The server exited at start:\n${server.getOutput()}`);
      }
      return findUrl();
    }, 'the server listens');
    return { ...server, url };
  } catch (error) {
    await server.stop('SIGKILL');
    throw error;
  }
}
