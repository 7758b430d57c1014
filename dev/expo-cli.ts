// Runs the Expo CLI on the preview project without contacting Expo's servers.
// Usage: tsx dev/expo-cli.ts start|export [CLI arguments]
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const envPath = path.resolve(__dirname, '../.env');
if (existsSync(envPath)) {
  process.loadEnvFile(envPath);
}

const DEFAULT_ARGUMENTS = {
  start: ['--web', '--localhost', '--port', process.env.PREVIEW_PORT ?? '8082'],
  export: ['--platform', 'web', '--no-minify'],
};

const [command, ...extraArguments] = process.argv.slice(2);
if (command !== 'start' && command !== 'export') {
  throw new Error(`Expected the command start or export, received command=${command}`);
}
const cli = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), command, ...DEFAULT_ARGUMENTS[command], ...extraArguments],
  {
    cwd: __dirname,
    stdio: 'inherit',
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  },
);
for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.on(signal, () => cli.kill(signal));
}
cli.on('exit', exitCode => process.exit(exitCode ?? 1));
