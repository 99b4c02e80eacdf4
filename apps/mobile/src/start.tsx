import '@expo/metro-runtime';
import './configure-zod';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { FEATURES } from './features';
import type { Ports } from './ports';
import { AppContext } from './session/context';
import { createSessionManager } from './session/session-manager';

const routes = require.context('./app', true, /\.tsx$/);

export function startApp(ports: Ports): void {
  const sessionManager = createSessionManager(ports, FEATURES);
  void sessionManager.restore();

  const context = { ports, sessionManager };
  registerRootComponent(() => (
    <AppContext value={context}>
      <ExpoRoot context={routes} />
    </AppContext>
  ));
}
