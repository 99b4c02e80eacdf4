import { commonAdapters } from './src/adapters';
import { crashReporter } from './src/adapters/crash-reporter';
import { deviceAdapters } from './src/adapters/devices';
import { startApp } from './src/start';

startApp({ ...commonAdapters, ...deviceAdapters, crashReporter });
