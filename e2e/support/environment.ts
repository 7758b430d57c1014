import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

const ENV_FILE = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(ENV_FILE)) {
  process.loadEnvFile(ENV_FILE);
}

/** Runs at 320×640 with 130% text. */
export const IS_STRESS_PASS = process.env.SCREENSHOT_STRESS === '1';

export interface Database {
  name: string;
  url: string;
}

/** Returns a test database on the server of `DATABASE_URL`, named after its database. */
export function getTestDatabase(suffix: string): Database {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///tumako_dev');
  url.pathname += `_e2e_${suffix}`;
  return { name: url.pathname.slice(1), url: url.href };
}

export const TEMPLATE_DATABASE = getTestDatabase('template');

/** In order of preference: the headless shell needs far less CPU than the full browser. */
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}
