import { format } from 'node:util';

import { cleanup, configure } from '@testing-library/react-native';

import { fakeApi } from './fakeApi';
import { fakeSocket } from './fakeSocket';
import { runTeardowns } from './teardown';

configure({ asyncUtilTimeout: 10_000 });

/** @react-navigation/stack causes this when it is imported. */
const DEPRECATION_WARNING = 'InteractionManager has been deprecated';
const ACT_WARNING = 'inside a test was not wrapped in act';

const consoleMessages: string[] = [];

function isCalledFromTestFile(): boolean {
  return / at (?!async ).*\.test\.tsx?:/.test(new Error().stack ?? '');
}

function isIgnoredMessage(message: string): boolean {
  // Animations, clocks and retries run on real timers, so a test cannot wrap their updates in act.
  const isBackgroundUpdate = message.includes(ACT_WARNING) && !isCalledFromTestFile();
  return isBackgroundUpdate || message.includes(DEPRECATION_WARNING);
}

function recordMessage(...values: unknown[]): void {
  const message = format(...values);
  if (!isIgnoredMessage(message)) {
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
