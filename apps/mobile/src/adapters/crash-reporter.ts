import type { CrashReporter } from '../ports/platform';

export const crashReporter: CrashReporter = { recordError: (error) => console.error(error) };
