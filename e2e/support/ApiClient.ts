import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { api } from '@/shared/api/generated';
import type { MediaPurpose, UploadedMedia } from '@/shared/api/media';

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from './environment';

type Endpoints = typeof api.endpoints;
type OperationId = keyof Endpoints;
type ArgumentOf<Id extends OperationId> = Endpoints[Id]['Types']['QueryArg'];
type ResultOf<Id extends OperationId> = Endpoints[Id]['Types']['ResultType'];

interface OpenApiDocument {
  paths: Record<string, Record<string, { operationId: string }>>;
}

const SAMPLE_IMAGE = path.join(
  ROOT_DIRECTORY,
  'node_modules/@lobehub/fluent-emoji-3d/assets/1f9fe.webp',
);

const openApiDocument: OpenApiDocument = JSON.parse(
  readFileSync(path.join(SERVER_DIRECTORY, 'openapi.json'), 'utf8'),
);

const routesByOperationId = Object.fromEntries(
  Object.entries(openApiDocument.paths).flatMap(([pathTemplate, operations]) =>
    Object.entries(operations).map(([method, { operationId }]) => [
      operationId,
      { method: method.toUpperCase(), pathTemplate },
    ]),
  ),
) as Record<OperationId, { method: string; pathTemplate: string }>;

export class ApiCallError extends Error {
  constructor(
    route: string,
    readonly status: number,
    body: string,
  ) {
    super(`${route} answered ${status}: ${body}`);
  }
}

/** Calls the API directly, to arrange and inspect state. Rejects on any status outside 2xx. */
export class ApiClient {
  constructor(
    private readonly apiUrl: string,
    private readonly token?: string,
  ) {}

  /** Takes the same argument as the app's generated endpoint `operationId`. */
  call<Id extends OperationId>(operationId: Id, argument?: ArgumentOf<Id>): Promise<ResultOf<Id>> {
    const { method, pathTemplate } = routesByOperationId[operationId];
    const {
      body,
      'Idempotency-Key': idempotencyKey,
      ...parameters
    } = (argument ?? {}) as {
      body?: object;
      'Idempotency-Key'?: string;
    };

    let requestPath = pathTemplate;
    const query = new URLSearchParams();
    for (const [name, value] of Object.entries<unknown>(parameters)) {
      // The OpenAPI file names path parameters in snake_case.
      const placeholder = `{${name.replace(/[A-Z]/g, '_$&').toLowerCase()}}`;
      if (pathTemplate.includes(placeholder)) {
        requestPath = requestPath.replace(placeholder, encodeURIComponent(String(value)));
      } else {
        [value ?? []].flat().forEach(item => query.append(name, String(item)));
      }
    }
    return this.sendRequest(method, `${requestPath}?${query}`, body, idempotencyKey);
  }

  uploadImage(purpose: MediaPurpose, imageFile = SAMPLE_IMAGE): Promise<UploadedMedia> {
    const body = new FormData();
    body.append('purpose', purpose);
    body.append('file', new Blob([readFileSync(imageFile)]), path.basename(imageFile));
    return this.sendRequest('POST', '/media', body);
  }

  /** For routes that the OpenAPI file does not list. */
  async sendRequest<Result>(
    method: string,
    requestPath: string,
    body?: object,
    idempotencyKey: string = randomUUID(),
  ): Promise<Result> {
    const isMultipart = body instanceof FormData;
    const response = await fetch(`${this.apiUrl}${requestPath}`, {
      method,
      headers: {
        // A pooled connection would fail after the API restarts.
        Connection: 'close',
        'Idempotency-Key': idempotencyKey,
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(body && !isMultipart && { 'Content-Type': 'application/json' }),
      },
      body: isMultipart ? body : JSON.stringify(body),
    });
    const responseText = await response.text();
    if (!response.ok) {
      throw new ApiCallError(`${method} ${requestPath}`, response.status, responseText);
    }
    return JSON.parse(responseText || 'null');
  }
}
