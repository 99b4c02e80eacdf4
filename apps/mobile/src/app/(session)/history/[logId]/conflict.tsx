export { ConflictScreen as default } from '../../../../features/history/ConflictScreen';
