import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../types/system';

const STACK_FRAME = /^\s+at .*(:\d+:\d+|native)\)?$/;

/** Keeps only the type and the stack frames, since a message can quote personal data. */
function redactError(error: unknown): Error {
  const { name, stack = '' } = error instanceof Error ? error : { name: 'NonErrorThrown' };
  const frames = stack.split('\n').filter(line => STACK_FRAME.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}

export function createCrashReporter(): CrashReporter {
  // A build without a Firebase configuration file has no app, and getCrashlytics would throw.
  if (getApps().length === 0) {
    return { recordError: () => {} };
  }

  // getCrashlytics installs the global handler that reports uncaught errors.
  const crashlytics = getCrashlytics();
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      reportUncaughtError(redactError(error), isFatal),
    );
  }
  return { recordError: error => recordError(crashlytics, redactError(error)) };
}
