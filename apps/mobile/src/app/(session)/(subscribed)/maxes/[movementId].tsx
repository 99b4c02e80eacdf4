export { LiftScreen as default } from '../../../../features/maxes/LiftScreen';
