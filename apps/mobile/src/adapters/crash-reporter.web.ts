import type { CrashReporter } from '../ports/platform';

/** Crashlytics has no web SDK. */
export const crashReporter: CrashReporter = { recordError: (error) => console.error(error) };
