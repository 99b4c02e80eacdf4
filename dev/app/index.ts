import { commonAdapters } from '@muster/mobile/adapters/index';
import { startApp } from '@muster/mobile/start';
import { accountStandIns } from './account-stand-ins';
import { deviceStandIns } from './device-stand-ins';

startApp({
  ...commonAdapters,
  ...accountStandIns,
  ...deviceStandIns,
  crashReporter: { recordError: (error) => console.error(error) },
});
