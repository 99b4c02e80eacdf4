export { FuelScreen as default } from '../../../../features/fuel/FuelScreen';
