export { SetupScreen as default } from '../../../../../features/programs/setup/SetupScreen';
