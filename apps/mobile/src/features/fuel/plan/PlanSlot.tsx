import type { MealPlanEntry, MealSlot } from '@muster/core/fuel/meal-plan';
import { formatLongDate, type LocalDate } from '@muster/core/lib/dates';
import { formatCount } from '@muster/core/lib/text';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../components/theme';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useAppSelector } from '../../../store/hooks';
import { openPlanPicker } from '../navigation';
import { selectRecipeTitle } from '../recipes/selectors';
import { SLOT_LABELS } from './slots';

function EntryCell({ entry, onPress }: { entry: MealPlanEntry; onPress: () => void }) {
  const title = useAppSelector((state) => selectRecipeTitle(state, entry.recipeId));
  const slotLabel = SLOT_LABELS[entry.slot];
  return (
    <Touchable
      aria-label={`${slotLabel}: ${title}, ${formatCount(entry.servings, 'serving')}`}
      onPress={onPress}
      style={[styles.cell, styles.filled]}
    >
      <Row justify="space-between">
        <Text variant="small" color="muted">
          {slotLabel}
        </Text>
        <Text variant="small" color="muted">{`×${entry.servings}`}</Text>
      </Row>
      <Text variant="smallStrong">{title}</Text>
    </Touchable>
  );
}

interface PlanSlotProps {
  date: LocalDate;
  slot: MealSlot;
  entries: readonly MealPlanEntry[];
  onEdit: (entry: MealPlanEntry) => void;
}

export function PlanSlot({ date, slot, entries, onEdit }: PlanSlotProps) {
  return (
    <Column fill gap="xs">
      {entries.map((entry) => (
        <EntryCell key={entry.id} entry={entry} onPress={() => onEdit(entry)} />
      ))}
      {entries.length === 0 ? (
        <Touchable
          aria-label={`Add ${slot} on ${formatLongDate(date)}`}
          onPress={() => openPlanPicker({ date, slot })}
          style={[styles.cell, styles.empty]}
        >
          <Text variant="small" color="muted" align="center">{`+ ${SLOT_LABELS[slot]}`}</Text>
        </Touchable>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: spacing.sm, borderRadius: radii.control },
  filled: { justifyContent: 'flex-start', backgroundColor: colors.raised },
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inactive },
});
