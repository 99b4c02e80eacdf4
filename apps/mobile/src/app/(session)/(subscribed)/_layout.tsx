export { SubscribedLayout as default } from '../../../features/shell/SubscribedLayout';

export const unstable_settings = { anchor: '(tabs)' };
