export { SummaryScreen as default } from '../../../../features/workout/summary/SummaryScreen';
