import { URL } from 'node:url';

import { fakeApi, type FakeRequest } from './fakeApi';

type RequestBody = string | { entries(): Iterable<[string, unknown]> } | null;

function parseBody(body: RequestBody): FakeRequest['body'] {
  return typeof body === 'string' ? JSON.parse(body) : Object.fromEntries(body?.entries() ?? []);
}

/** The part of XMLHttpRequest that axios uses, answered by `fakeApi`. */
export class FakeXMLHttpRequest {
  status = 0;
  responseText = '';
  onloadend: (() => void) | null = null;
  onerror: (() => void) | null = null;
  readonly upload = new EventTarget();
  private method = '';
  private url = '';
  private readonly headers: Record<string, string> = {};

  open(method: string, url: string): void {
    this.method = method;
    this.url = url;
  }

  setRequestHeader(name: string, value: string): void {
    this.headers[name] = value;
  }

  getAllResponseHeaders(): string {
    return `x-server-time: ${new Date(Date.now() + fakeApi.clockOffsetMs).toISOString()}`;
  }

  /** Reports half of the body as uploaded while the response is pending. */
  async send(body: RequestBody): Promise<void> {
    const progress = { lengthComputable: true, loaded: 1, total: 2 };
    this.upload.dispatchEvent(Object.assign(new Event('progress'), progress));

    const { pathname, searchParams } = new URL(this.url);
    const response = await fakeApi.handleRequest({
      method: this.method,
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers: this.headers,
      body: parseBody(body),
    });
    this.status = response.status;
    this.responseText = JSON.stringify(response.body) ?? '';
    if (response.status === 0) {
      this.onerror?.();
    }
    this.onloadend?.();
  }

  abort(): void {
    this.onloadend = null;
    this.onerror = null;
  }
}
