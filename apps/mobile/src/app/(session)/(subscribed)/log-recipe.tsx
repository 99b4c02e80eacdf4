export { LogRecipeScreen as default } from '../../../features/fuel/meals/LogRecipeScreen';
