export { WeeksAheadScreen as default } from '../../../features/train/WeeksAheadScreen';
