import { createHealthSources } from '@muster/health/sources';
import { commonAdapters } from './src/adapters';
import { crashReporter } from './src/adapters/crash-reporter';
import { startApp } from './src/start';

startApp({ ...commonAdapters, createHealthSources, crashReporter });
