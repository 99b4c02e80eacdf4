export { RecipeScreen as default } from '../../../../features/fuel/RecipeScreen';
