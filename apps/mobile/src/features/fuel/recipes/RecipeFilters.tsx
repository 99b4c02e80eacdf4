import { recipeCategorySchema } from '@muster/core/fuel/recipe';
import type { RecipeFilter } from '@muster/core/fuel/recipe-search';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../components/theme';
import { Chip } from '../../../components/ui/Chip';
import { Column } from '../../../components/ui/Column';
import { Input } from '../../../components/ui/Input';
import { RECIPE_CATEGORIES } from './categories';

interface RecipeFiltersProps {
  filter: RecipeFilter;
  onChange: (changes: Partial<RecipeFilter>) => void;
}

export function RecipeFilters({ filter, onChange }: RecipeFiltersProps) {
  const { query, category, isFavoritesOnly, isVegetarianOnly } = filter;
  return (
    <Column gap="sm" style={styles.filters}>
      <Input
        label="Search recipes"
        placeholder="Search by name or ingredient"
        enterKeyHint="search"
        clearButtonMode="always"
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChange={(text) => onChange({ query: text })}
        style={styles.input}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          role="checkbox"
          label="Favourites"
          isSelected={isFavoritesOnly}
          onPress={() => onChange({ isFavoritesOnly: !isFavoritesOnly })}
        />
        {recipeCategorySchema.options.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={RECIPE_CATEGORIES[option].label}
            isSelected={option === category}
            onPress={() => onChange({ category: option === category ? null : option })}
          />
        ))}
        <Chip
          role="checkbox"
          label="Vegetarian"
          isSelected={isVegetarianOnly}
          onPress={() => onChange({ isVegetarianOnly: !isVegetarianOnly })}
        />
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  input: { marginHorizontal: spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
