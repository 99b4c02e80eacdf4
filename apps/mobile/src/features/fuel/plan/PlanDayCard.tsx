import { calculateMacroProgress } from '@muster/core/fuel/macros';
import { mealSlotSchema, sumPlannedMacros, type MealPlanEntry } from '@muster/core/fuel/meal-plan';
import { splitIntoChunks } from '@muster/core/lib/arrays';
import { formatDate, type LocalDate } from '@muster/core/lib/dates';
import { formatNumber } from '@muster/core/units/format';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Figure } from '../../../components/ui/Figure';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { selectToday } from '../../../store/app-slice';
import { useAppSelector } from '../../../store/hooks';
import { MacroBars } from '../MacroBars';
import { selectTarget } from '../meals/selectors';
import { selectRecipesById } from '../recipes/selectors';
import { PlanSlot } from './PlanSlot';

/** Two slots a row leave room for a recipe's whole title on the narrowest phone. */
const SLOT_ROWS = splitIntoChunks(mealSlotSchema.options, 2);

interface PlanDayCardProps {
  date: LocalDate;
  entries: readonly MealPlanEntry[];
  onEdit: (entry: MealPlanEntry) => void;
}

export function PlanDayCard({ date, entries, onEdit }: PlanDayCardProps) {
  const today = useAppSelector(selectToday);
  const target = useAppSelector((state) => selectTarget(state, date));
  const planned = sumPlannedMacros(entries, useAppSelector(selectRecipesById));
  const hasTotals = target !== null && entries.length > 0;

  return (
    <Card
      testID={`plan-day-${date}`}
      label={date === today ? 'Today' : formatDate(date, 'ddd D MMM')}
      accessory={
        hasTotals ? (
          <Figure
            value={formatNumber(planned.kcal)}
            unit={`of ${formatNumber(target.kcal)} kcal`}
          />
        ) : null
      }
    >
      <Column gap="xs">
        {SLOT_ROWS.map((slots, rowIndex) => (
          <Row key={rowIndex} gap="xs" align="stretch">
            {slots.map((slot) => (
              <PlanSlot
                key={slot}
                date={date}
                slot={slot}
                entries={entries.filter((entry) => entry.slot === slot)}
                onEdit={onEdit}
              />
            ))}
          </Row>
        ))}
      </Column>
      {hasTotals ? (
        <MacroBars
          progress={calculateMacroProgress(target, planned)}
          renderCaption={({ key, label }) => (
            <Text variant="small" color="muted">
              {`${label}\n`}
              <Text variant="smallStrong">{formatNumber(planned[key])}</Text>
              {` of ${formatNumber(target[key])} g`}
            </Text>
          )}
        />
      ) : null}
    </Card>
  );
}
