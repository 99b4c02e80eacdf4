export { MorningEntryScreen as default } from '../../../features/readiness/MorningEntryScreen';
