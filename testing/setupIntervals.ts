// redux-persist cannot stop its write interval, which runs for a second after the last change.
// Jest kills a worker that is still busy half a second after its last test file.
const intervals: ReturnType<typeof setInterval>[] = [];
const startInterval = setInterval;

function startTrackedInterval(...parameters: Parameters<typeof setInterval>): unknown {
  const interval = startInterval(...parameters);
  intervals.push(interval);
  return interval;
}

Object.assign(globalThis, { setInterval: startTrackedInterval });

afterAll(() => intervals.forEach(interval => clearInterval(interval)));
