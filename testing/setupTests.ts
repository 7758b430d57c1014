import { format } from 'node:util';

import { cleanup, configure } from '@testing-library/react-native';

import { fakeApi } from './fakeApi';
import { fakeSocket } from './fakeSocket';
import { runTeardowns } from './teardown';

configure({ asyncUtilTimeout: 10_000 });

/** @react-navigation/stack causes this warning when it is imported. */
const IGNORED_WARNING = 'InteractionManager has been deprecated';

const consoleMessages: string[] = [];

function recordMessage(...values: unknown[]): void {
  const message = format(...values);
  if (!message.startsWith(IGNORED_WARNING)) {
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
