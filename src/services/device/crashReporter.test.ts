import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => [{}]) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({ isCrashlyticsCollectionEnabled: true })),
  recordError: jest.fn(),
}));

const FRAME = '    at parsePhone (address at index.android.bundle:1:52311)';
const MESSAGE = 'Cannot call +260971234567\n    at Plot 12, Kabwata';
const ERROR = Object.assign(new TypeError(MESSAGE), { stack: `TypeError: ${MESSAGE}\n${FRAME}` });
const REDACTED_ERROR = expect.objectContaining({
  message: 'TypeError',
  stack: `TypeError\n${FRAME}`,
});

beforeEach(() => jest.clearAllMocks());

test('does not touch Crashlytics in a build without Firebase', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);

  createCrashReporter().recordError(ERROR);

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test('a recorded error keeps its type and frames and loses its message', () => {
  createCrashReporter().recordError(ERROR);

  expect(recordError).toHaveBeenCalledWith(expect.anything(), REDACTED_ERROR);
});

test('an uncaught error is redacted before it reaches the installed handler', () => {
  const installedHandler = jest.fn();
  ErrorUtils.setGlobalHandler(installedHandler);
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(ERROR, true);

  expect(installedHandler).toHaveBeenCalledWith(REDACTED_ERROR, true);
});
