import { execFile, spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

import { SERVER_DIRECTORY } from './environment';

const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export type Environment = Record<string, string>;

export const runCommand = promisify(execFile);

function getPythonOptions(environment: Environment): Pick<SpawnOptions, 'cwd' | 'env'> {
  return { cwd: SERVER_DIRECTORY, env: { ...process.env, ...environment } };
}

/** Runs `python -m` with `command` on the database at `databaseUrl`. */
export async function runPythonModule(databaseUrl: string, ...command: string[]): Promise<void> {
  const options = getPythonOptions({ DATABASE_URL: databaseUrl });
  await runCommand(PYTHON_PATH, ['-m', ...command], options);
}

/** Runs a `flask` command on the database at `databaseUrl`, and resolves to its output. */
export async function runFlaskCommand(databaseUrl: string, ...command: string[]): Promise<string> {
  const options = getPythonOptions({ DATABASE_URL: databaseUrl });
  const flaskArguments = ['-m', 'flask', '--app', 'dev.app:create_dev_app', ...command];
  return (await runCommand(PYTHON_PATH, flaskArguments, options)).stdout;
}

export function startPythonModule(
  command: string[],
  environment: Environment,
  onOutput: (text: string) => void,
): ChildProcess {
  const child = spawn(PYTHON_PATH, ['-m', ...command], getPythonOptions(environment));
  child.stdout.setEncoding('utf8').on('data', onOutput);
  child.stderr.setEncoding('utf8').on('data', onOutput);
  return child;
}

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(
  child: ChildProcess | null,
  signal: NodeJS.Signals,
): Promise<void> {
  if (child && !hasExited(child)) {
    child.kill(signal);
    await once(child, 'exit');
  }
}
