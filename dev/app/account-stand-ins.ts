import { Platform } from 'react-native';
import { localBilling } from './local-billing';
import { createNotificationPush } from './notification-push';
import { createToastPush } from './toast-push';

export const accountStandIns = {
  billing: localBilling,
  push: Platform.OS === 'web' ? createToastPush() : createNotificationPush(),
};
