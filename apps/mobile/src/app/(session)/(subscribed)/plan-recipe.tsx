export { PlanRecipeScreen as default } from '../../../features/fuel/plan/PlanRecipeScreen';
