interface Deferred {
  promise: Promise<unknown>;
  resolve: (value?: unknown) => void;
}

/** Stub a route with `promise` to keep its response pending until `resolve` is called. */
export function createDeferred(): Deferred {
  let resolve!: Deferred['resolve'];
  const promise = new Promise(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
