// Prepares the development database, then runs the API, the worker, Metro and the browser preview.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { concurrently } from 'concurrently';

if (existsSync('.env')) {
  process.loadEnvFile('.env');
}
// A line per request would bury the sign-in codes that the fake SMS gateway logs.
process.env.LOG_LEVEL ??= 'WARNING';
const { API_PORT = '8000', METRO_PORT = '8081', PREVIEW_PORT = '8082' } = process.env;
const apiUrl = `http://localhost:${API_PORT}`;
const POETRY_RUN = 'poetry -C server run';

const { status } = spawnSync(`${POETRY_RUN} python -m dev.prepare`, {
  shell: true,
  stdio: 'inherit',
});
if (status !== 0) {
  process.exit(status ?? 1);
}

console.log(`Preview: http://localhost:${PREVIEW_PORT}   API: ${apiUrl}   Logins: dev/README.md`);
concurrently(
  [
    { name: 'api', command: `${POETRY_RUN} python -m dev.serve` },
    { name: 'worker', command: `${POETRY_RUN} celery -q -A dev.worker worker -B --pool=solo` },
    { name: 'metro', command: `react-native start --no-interactive --port ${METRO_PORT}` },
    { name: 'preview', command: 'npm run -s preview', env: { EXPO_PUBLIC_API_URL: apiUrl } },
  ],
  { killOthersOn: ['failure'], prefixColors: ['auto'] },
).result.catch(() => process.exit(1));
