export { SessionLayout as default } from '../../features/shell/SessionLayout';
