import { format } from 'node:util';

import { cleanup, configure } from '@testing-library/react-native';

import { fakeApi } from './fakeApi';
import { fakeSocket } from './fakeSocket';
import { runTeardowns } from './teardown';

configure({ asyncUtilTimeout: 10_000 });

const IGNORED_MESSAGES = [
  // @react-navigation/stack causes this when it is imported.
  'InteractionManager has been deprecated',
  // Navigation animations and the store's retries run on real timers, which fire at any moment.
  'inside a test was not wrapped in act',
];

const consoleMessages: string[] = [];

function recordMessage(...values: unknown[]): void {
  const message = format(...values);
  if (!IGNORED_MESSAGES.some(ignoredMessage => message.includes(ignoredMessage))) {
    consoleMessages.push(message);
  }
}

/** A test that expects a message calls `jest.spyOn(console, 'error').mockImplementation()`. */
function captureConsole(): void {
  Object.assign(console, { warn: recordMessage, error: recordMessage });
}

captureConsole();
beforeEach(captureConsole);

afterEach(() => {
  cleanup();
  runTeardowns();
  fakeApi.reset();
  fakeSocket.reset();
  if (consoleMessages.length > 0) {
    throw new Error(`The test wrote to the console:\n\n${consoleMessages.splice(0).join('\n\n')}`);
  }
});
