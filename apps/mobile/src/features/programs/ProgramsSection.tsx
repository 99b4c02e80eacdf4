import { programCategorySchema, type ProgramCategory } from '@muster/core/catalogue/program';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../components/theme';
import { Chip } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { useAppSelector } from '../../store/hooks';
import { CATEGORY_LABELS } from './descriptions';
import { MissingDownloadState } from './MissingDownloadState';
import { ProgramCard } from './ProgramCard';
import { selectRankedPrograms } from './selectors';

/** About one screen of cards. */
const INITIAL_CARD_COUNT = 3;

const FILTERS = [
  { category: null, label: 'All' },
  ...programCategorySchema.options.map((category) => ({
    category,
    label: CATEGORY_LABELS[category],
  })),
];

interface CategoryFilterProps {
  value: ProgramCategory | null;
  onChange: (category: ProgramCategory | null) => void;
}

function CategoryFilter({ value, onChange }: CategoryFilterProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Category"
      showsHorizontalScrollIndicator={false}
      style={styles.filter}
      contentContainerStyle={styles.filterContent}
    >
      {FILTERS.map(({ category, label }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  );
}

function NoProgramsState() {
  const programs = useAppSelector(selectRankedPrograms);
  if (programs.length === 0) return <MissingDownloadState subject="the programs" />;
  return (
    <EmptyState icon="search-outline" title="No programs here" message="Choose another category." />
  );
}

export function ProgramsSection() {
  const programs = useAppSelector(selectRankedPrograms);
  const [category, setCategory] = useState<ProgramCategory | null>(null);

  return (
    <List
      data={programs.filter((program) => category === null || program.category === category)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ProgramCard program={item} isRecommended={item === programs[0]} />}
      initialNumToRender={INITIAL_CARD_COUNT}
      ListHeaderComponent={<CategoryFilter value={category} onChange={setCategory} />}
      ListEmptyComponent={NoProgramsState}
    />
  );
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: -spacing.lg },
  filterContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
