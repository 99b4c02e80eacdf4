import { MEAL_RETENTION_DAYS } from '@muster/core/fuel/collections';
import { countDaysBetween, type LocalDate } from '@muster/core/lib/dates';
import { ScrollView } from 'react-native';
import { DateStepper } from '../../../components/ui/DateStepper';
import { screenContentStyle } from '../../../components/ui/Screen';
import { useDateParam } from '../../../hooks/use-date-param';
import { selectToday } from '../../../store/app-slice';
import { useAppSelector } from '../../../store/hooks';
import { LogMealButtons } from './LogMealButtons';
import { MacroSummaryCard } from './MacroSummaryCard';
import { MealsCard } from './MealsCard';
import { OlderDay } from './OlderDay';
import { PlannedMealsCard } from './PlannedMealsCard';
import { selectMeals, selectTarget } from './selectors';

function CachedDay({ date }: { date: LocalDate }) {
  const meals = useAppSelector((state) => selectMeals(state, date));
  const target = useAppSelector((state) => selectTarget(state, date));
  return (
    <>
      <LogMealButtons date={date} />
      {target ? <MacroSummaryCard date={date} meals={meals} target={target} /> : null}
      <MealsCard meals={meals} />
      <PlannedMealsCard date={date} meals={meals} />
    </>
  );
}

export function MealsSection() {
  const today = useAppSelector(selectToday);
  const [date, setDate] = useDateParam();
  const isCached = countDaysBetween(date, today) <= MEAL_RETENTION_DAYS;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={screenContentStyle}>
      <DateStepper label="Day" value={date} max={today} onChange={setDate} />
      {isCached ? <CachedDay date={date} /> : <OlderDay date={date} />}
    </ScrollView>
  );
}
