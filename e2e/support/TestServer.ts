import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { ApiClient } from './ApiClient';
import { getTestDatabase, TEMPLATE_DATABASE } from './environment';
import { listenOnLoopback } from './previewServer';
import {
  hasExited,
  runPythonModule,
  runFlaskCommand,
  startPythonModule,
  stopProcess,
  type Environment,
} from './processes';

const HEALTH_POLL_INTERVAL_MS = 200;
const WORKER_COMMAND =
  'celery -A dev.worker worker -B --pool=solo --without-gossip --without-mingle';

async function findFreeUrl(): Promise<string> {
  const server = createServer();
  const url = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return url;
}

/** An API process and a Celery worker on their own copy of the seeded database. */
export class TestServer {
  /** A signed-out client. */
  readonly api: ApiClient;
  readonly databaseUrl = getTestDatabase(String(process.pid)).url;
  private apiProcess: ChildProcess | null = null;
  private workerProcess: ChildProcess | null = null;
  private output = '';

  private constructor(
    readonly url: string,
    private readonly settings: Environment,
  ) {
    this.api = new ApiClient(url);
  }

  static async create(settings: Environment): Promise<TestServer> {
    return new TestServer(await findFreeUrl(), settings);
  }

  async start(): Promise<void> {
    await runPythonModule(this.databaseUrl, 'dev.database', 'copy', TEMPLATE_DATABASE.name);
    this.workerProcess = this.startProcess(WORKER_COMMAND);
    await this.startApi();
  }

  async stop(): Promise<void> {
    await Promise.all([this.stopApi(), stopProcess(this.workerProcess, 'SIGTERM')]);
    await runPythonModule(this.databaseUrl, 'dev.database', 'drop');
  }

  /** Starts the API unless it is running, and resolves once it answers. */
  async startApi(): Promise<void> {
    this.apiProcess ??= this.startProcess('dev.serve');
    while (!(await this.api.call('getHealth').catch(() => null))) {
      if (hasExited(this.apiProcess)) {
        throw new Error(`The API exited before answering at ${this.url}:\n${this.output}`);
      }
      await sleep(HEALTH_POLL_INTERVAL_MS);
    }
  }

  /** Kills the API without a graceful shutdown, like a crash. */
  async stopApi(): Promise<void> {
    await stopProcess(this.apiProcess, 'SIGKILL');
    this.apiProcess = null;
  }

  /** Returns what both processes have written since the previous call. */
  consumeOutput(): string {
    const { output } = this;
    this.output = '';
    return output;
  }

  /** Moves the clock forward and runs the periodic tasks once. Needs `isolatedServer`. */
  async advanceClock(seconds: number): Promise<void> {
    await this.api.sendRequest('POST', '/dev/clock/advance', { seconds });
  }

  /** Lasts until the end of the test. */
  async setProviderMode(mode: 'succeed' | 'slow' | 'refuse' | 'unresponsive'): Promise<void> {
    await this.api.sendRequest('PUT', '/dev/mobile-money', { mode });
  }

  /** Returns the text of each SMS sent to `phone`, newest first. */
  async listSmsTexts(phone: string): Promise<string[]> {
    const { messages } = await this.api.sendRequest<{ messages: { text: string }[] }>(
      'GET',
      `/dev/sms?${new URLSearchParams({ phone })}`,
    );
    return messages.map(message => message.text);
  }

  /** Resolves to the output of `flask ledger check`. Rejects if it finds a mismatch. */
  checkLedger(): Promise<string> {
    return runFlaskCommand(this.databaseUrl, 'ledger', 'check');
  }

  private startProcess(command: string): ChildProcess {
    const environment = {
      ...this.settings,
      API_PORT: new URL(this.url).port,
      DATABASE_URL: this.databaseUrl,
      PUBLIC_URL: this.url,
    };
    return startPythonModule(command.split(' '), environment, text => {
      this.output += text;
    });
  }
}
