import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../components/theme';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { MealsSection } from './meals/MealsSection';
import { openRecipe, showFuelSection } from './navigation';
import { PlanSection } from './plan/PlanSection';
import { RecipeList } from './recipes/RecipeList';
import { ShoppingSection } from './shopping/ShoppingSection';

function RecipesSection() {
  return <RecipeList onSelect={(recipe) => openRecipe(recipe.id)} />;
}

const SECTIONS = [
  { value: 'meals', label: 'Meals', title: 'Meals and targets', Content: MealsSection },
  { value: 'recipes', label: 'Recipes', title: 'Recipes', Content: RecipesSection },
  { value: 'plan', label: 'Plan', title: 'Meal plan', Content: PlanSection },
  { value: 'shopping', label: 'Shopping', title: 'Shopping list', Content: ShoppingSection },
] as const;

export function FuelScreen() {
  const params = useLocalSearchParams();
  const section = SECTIONS.find(({ value }) => value === params.section) ?? SECTIONS[0];

  return (
    <Screen eyebrow="Fuel" title={section.title} isScrollable={false}>
      <View style={styles.segments}>
        <Segments
          label="Fuel sections"
          options={SECTIONS}
          value={section.value}
          onChange={showFuelSection}
        />
      </View>
      <section.Content />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
