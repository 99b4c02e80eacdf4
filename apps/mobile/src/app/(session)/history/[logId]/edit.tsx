export { EditLogScreen as default } from '../../../../features/history/EditLogScreen';
