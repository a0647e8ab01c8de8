import { spawn } from 'node:child_process';
import { appendFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

const EXIT_TIMEOUT_MS = 10_000;

export interface LineProcess {
  writeLine: (line: string) => void;
  hasExited: () => boolean;
  /** Closes stdin or sends `signal`, then kills the process if it outlasts EXIT_TIMEOUT_MS. */
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

export interface LineProcessOptions {
  env: NodeJS.ProcessEnv;
  /** Receives stderr, and stdout when `onLine` is absent. */
  logPath: string;
  onLine?: (line: string) => void;
}

/** Starts a child process that exchanges lines of text. It never outlives this process. */
export function startLineProcess(
  command: string,
  commandArguments: string[],
  { env, logPath, onLine }: LineProcessOptions
): LineProcess {
  const child = spawn(command, commandArguments, { env });
  const logLine = (line: string) => appendFileSync(logPath, `${command}: ${line}\n`);
  const killChild = () => child.kill('SIGKILL');
  let hasExited = false;
  const closed = new Promise<void>((resolve) => {
    child.once('close', () => {
      hasExited = true;
      process.off('exit', killChild);
      resolve();
    });
  });
  process.once('exit', killChild);
  child.on('error', (error) => logLine(error.message));
  child.stdin.on('error', (error) => logLine(error.message));
  createInterface({ input: child.stdout }).on('line', onLine ?? logLine);
  createInterface({ input: child.stderr }).on('line', logLine);

  return {
    writeLine: (line) => void child.stdin.write(`${line}\n`),
    hasExited: () => hasExited,
    async stop(signal) {
      if (signal) child.kill(signal);
      else child.stdin.end();
      const timer = setTimeout(killChild, EXIT_TIMEOUT_MS);
      await closed;
      clearTimeout(timer);
    },
  };
}
