const teardowns: (() => void)[] = [];

/** Runs `teardown` after the current test, once its components are unmounted. */
export function addTeardown(teardown: () => void): void {
  teardowns.push(teardown);
}

export function runTeardowns(): void {
  teardowns.splice(0).forEach(teardown => teardown());
}
