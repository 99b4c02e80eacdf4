export { ResultsScreen as default } from '../../../../features/train/ResultsScreen';
