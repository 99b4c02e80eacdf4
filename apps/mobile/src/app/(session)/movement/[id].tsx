export { MovementScreen as default } from '../../../features/movements/MovementScreen';
