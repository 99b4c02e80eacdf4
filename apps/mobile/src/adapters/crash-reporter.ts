import Constants from 'expo-constants';
import type { CrashReporter } from '../ports/platform';
import { redactError } from './redact-error';

/** Imports on demand, because a build without the Firebase files has no native module. */
async function startCrashlytics() {
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  // `getCrashlytics` has installed a handler for uncaught errors, which would send their messages.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

  return (error: unknown) => recordError(crashlytics, redactError(error));
}

function createCrashlyticsReporter(): CrashReporter {
  const startup = startCrashlytics();
  return { recordError: (error) => void startup.then((sendReport) => sendReport(error)) };
}

export const crashReporter: CrashReporter = Constants.expoConfig?.extra?.hasCrashlytics
  ? createCrashlyticsReporter()
  : { recordError: (error) => console.error(redactError(error)) };
