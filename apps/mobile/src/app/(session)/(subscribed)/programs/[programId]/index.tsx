export { ProgramScreen as default } from '../../../../../features/programs/detail/ProgramScreen';
