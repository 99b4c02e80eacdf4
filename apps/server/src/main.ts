import { fileURLToPath } from 'node:url';
import { exitOnError } from './lib/errors';
import { startServer } from './server';

const server = await startServer({
  environment: process.env,
  webDirectory: fileURLToPath(new URL('../../mobile/dist', import.meta.url)),
}).catch(exitOnError);

for (const signal of ['SIGTERM', 'SIGINT']) {
  process.once(signal, () => void server.stop().catch(exitOnError));
}
