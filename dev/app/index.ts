import { createVendorSources } from '@muster/health/vendor-sources';
import { commonAdapters } from '@muster/mobile/adapters/index';
import { startApp } from '@muster/mobile/start';
import { Platform } from 'react-native';
import { createDeniablePhotoLibrary } from './deniable-photo-library';
import { localBilling } from './local-billing';
import { createNotificationPush } from './notification-push';
import { createSeededAppleHealth } from './seeded-apple-health';
import { openSimulatedSettings } from './simulated-permissions';
import { createToastPush } from './toast-push';

const { storage, photoLibrary, openAppSettings = openSimulatedSettings } = commonAdapters;

startApp({
  ...commonAdapters,
  billing: localBilling,
  push: Platform.OS === 'web' ? createToastPush() : createNotificationPush(),
  photoLibrary: createDeniablePhotoLibrary(photoLibrary),
  openAppSettings,
  createHealthSources: (api) => [...createVendorSources(api), createSeededAppleHealth(storage)],
  crashReporter: { recordError: (error) => console.error(error) },
});
