import { createAdminProgram } from './admin-program';
import { exitOnError } from './lib/errors';

await createAdminProgram().parseAsync().catch(exitOnError);
