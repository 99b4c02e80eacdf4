export { StackLayout as default } from '../../features/shell/StackLayout';

export const unstable_settings = { anchor: 'sign-in' };
