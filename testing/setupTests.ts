import { format } from 'node:util';

import { cleanup, configure } from '@testing-library/react-native';

import { fakeApi } from './fakeApi';
import { fakeSocket } from './fakeSocket';
import { runTeardowns } from './teardown';

configure({ asyncUtilTimeout: 10_000 });

const consoleMessages: string[] = [];

// A test that expects a warning silences it with `jest.spyOn(console, 'error')`.
beforeEach(() => {
  for (const level of ['warn', 'error'] as const) {
    console[level] = (...values: unknown[]) => consoleMessages.push(format(...values));
  }
});

afterEach(() => {
  cleanup();
  runTeardowns();
  fakeApi.reset();
  fakeSocket.reset();
  if (consoleMessages.length > 0) {
    throw new Error(`The test wrote to the console:\n\n${consoleMessages.splice(0).join('\n\n')}`);
  }
});
