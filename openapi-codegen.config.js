const fs = require('node:fs');
const path = require('node:path');

const schema = require('./server/openapi.json');

const IDEMPOTENCY_HEADER = { name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } };
const MUTATION_METHODS = ['post', 'put', 'patch', 'delete'];

/** Gives every mutation the same argument shape: `{ ...parameters, body, 'Idempotency-Key'? }`. */
function normalizeMutation(operation) {
  const parameters = (operation.parameters ?? []).filter(parameter => parameter.in !== 'header');
  operation.parameters = [...parameters, IDEMPOTENCY_HEADER];
  // The generator names a body after the schema that it references, and any other body `body`.
  for (const mediaType of Object.values(operation.requestBody?.content ?? {})) {
    mediaType.schema = { allOf: [mediaType.schema] };
  }
}

Object.values(schema.paths)
  .flatMap(pathItem => MUTATION_METHODS.flatMap(method => pathItem[method] ?? []))
  .forEach(normalizeMutation);

// The generator emits only the schemas that an operation references. A response outside 2xx
// counts as a reference and leaves the operation's own types unchanged.
schema.paths['/health'].get.responses[101] = {
  description: 'Socket event payloads',
  content: { 'application/json': { schema: { $ref: '#/components/schemas/SocketEvents' } } },
};

const schemaFile = path.join(__dirname, 'build', 'openapi.json');
fs.mkdirSync(path.dirname(schemaFile), { recursive: true });
fs.writeFileSync(schemaFile, JSON.stringify(schema));

/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile,
  apiFile: './src/shared/api/core/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/shared/api/generated.ts',
  exportName: 'api',
  encodePathParams: true,
  // A read whose argument is too structured for a query string.
  endpointOverrides: [{ pattern: 'quoteCart', type: 'query' }],
  hooks: { queries: true, lazyQueries: false, mutations: false },
  mergeReadWriteOnly: true,
  prettierConfigFile: '.prettierrc.js',
  useUnknown: true,
};
