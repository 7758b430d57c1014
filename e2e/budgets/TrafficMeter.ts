import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP proxy that counts HTTP headers, bodies and WebSocket frames in both directions. */
export class TrafficMeter {
  byteCount = 0;
  private readonly proxy = createServer(client => this.forwardConnection(client));

  constructor(private readonly target: URL) {}

  get url(): string {
    return `http://127.0.0.1:${(this.proxy.address() as AddressInfo).port}`;
  }

  async start(): Promise<void> {
    await once(this.proxy.listen(0, '127.0.0.1'), 'listening');
  }

  stop(): void {
    this.proxy.close();
  }

  private forwardConnection(client: Socket): void {
    const upstream = connect(Number(this.target.port), this.target.hostname);
    for (const socket of [client, upstream]) {
      socket.on('data', chunk => {
        this.byteCount += chunk.length;
      });
    }
    // A closing page resets its connections, and `pipeline` then destroys both sockets.
    pipeline(client, upstream, client, () => {});
  }
}
