export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  /** The parsed JSON, or the parts of a multipart body. */
  body: Record<string, unknown>;
}

export class FakeResponse {
  /** A `status` of 0 is a network failure. */
  constructor(
    readonly status: number,
    readonly body?: unknown,
  ) {}
}

/** A JSON body for status 200, a `FakeResponse`, or a function that returns or resolves to one. */
type Responder = ((request: FakeRequest) => unknown) | object | null;

export function createErrorResponse(status: number, code: string, extra?: object): FakeResponse {
  return new FakeResponse(status, { code, message: `Stubbed error ${code}`, ...extra });
}

export const NETWORK_FAILURE = new FakeResponse(0);

/** `route` is a method and a path in which `:name` matches one segment: `GET /orders/:id`. */
function matchesRoute(route: string, { method, path }: FakeRequest): boolean {
  return new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(`${method} ${path}`);
}

/** Answers the app's HTTP requests. A route without a stub answers 404. */
class FakeApi {
  /** Server time minus device time, as sent in `X-Server-Time`. */
  clockOffsetMs = 0;
  private stubs: { route: string; responder: Responder }[] = [];
  private requests: FakeRequest[] = [];

  /** The most recent stub of a route wins. */
  stub(route: string, responder: Responder): void {
    this.stubs.unshift({ route, responder });
  }

  /** Returns the requests received for `route`, oldest first. */
  getRequests(route: string): FakeRequest[] {
    return this.requests.filter(request => matchesRoute(route, request));
  }

  getRequestBodies(route: string): FakeRequest['body'][] {
    return this.getRequests(route).map(({ body }) => body);
  }

  async handleRequest(request: FakeRequest): Promise<FakeResponse> {
    this.requests.push(request);
    const stub = this.stubs.find(({ route }) => matchesRoute(route, request));
    if (stub === undefined) {
      return createErrorResponse(404, 'not_found');
    }
    const { responder } = stub;
    const result: unknown = await (typeof responder === 'function'
      ? responder(request)
      : responder);
    return result instanceof FakeResponse ? result : new FakeResponse(200, result);
  }

  reset(): void {
    this.clockOffsetMs = 0;
    this.stubs = [];
    this.requests = [];
  }
}

export const fakeApi = new FakeApi();
