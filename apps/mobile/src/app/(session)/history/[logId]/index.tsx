export { LogDetailScreen as default } from '../../../../features/history/LogDetailScreen';
