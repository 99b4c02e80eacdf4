import '@expo/metro-runtime';
import './configure-zod';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { FEATURES } from './features';
import type { Ports } from './ports';
import { runBackgroundSync } from './session/background-sync';
import { AppContext } from './session/context';
import { createSessionManager } from './session/session-manager';

const routes = require.context('./app', true, /\.tsx$/);

export function startApp(ports: Ports): void {
  // On the web, an OAuth pop-up loads the app only to report its result to the opener.
  if (maybeCompleteAuthSession().type === 'success') return;

  const sessionManager = createSessionManager(ports, FEATURES);
  void sessionManager.restore();
  ports
    .registerBackgroundSync(() => runBackgroundSync(sessionManager))
    .catch((error: unknown) => ports.crashReporter.recordError(error));

  const context = { ports, sessionManager };
  registerRootComponent(() => (
    <AppContext value={context}>
      <ExpoRoot context={routes} />
    </AppContext>
  ));
}
