import { CrashScreen } from '../features/shell/CrashScreen';

export { RootLayout as default } from '../features/shell/RootLayout';

// A boundary around each screen leaves the navigators mounted, so the user can still go back.
export const unstable_settings = { screenErrorBoundary: CrashScreen };
export const ErrorBoundary = CrashScreen;
