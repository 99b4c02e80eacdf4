import { joinDetails } from '@muster/core/lib/text';
import { getCurrentWeek } from '@muster/core/training/schedule';
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../components/theme';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { useAppSelector } from '../../store/hooks';
import { HistorySection } from '../history/HistorySection';
import { MaxesSection } from '../maxes/MaxesSection';
import { CATEGORY_LABELS } from '../programs/descriptions';
import { ProgramsSection } from '../programs/ProgramsSection';
import { selectActivePlan, type ActivePlan } from '../programs/selectors';
import { PlanMenu } from './PlanMenu';
import { PlanSection } from './PlanSection';

/** Each section scrolls itself, with `screenContentStyle`. */
const SECTIONS = [
  { value: 'plan', label: 'Plan', Content: PlanSection },
  { value: 'programs', label: 'Programs', Content: ProgramsSection },
  { value: 'history', label: 'History', Content: HistorySection },
  { value: 'maxes', label: 'Maxes', Content: MaxesSection },
] as const;

function describePosition({ program, schedule }: ActivePlan): string {
  const week = getCurrentWeek(schedule);
  const position = week === undefined ? 'Complete' : `Week ${week} of ${program.weeks}`;
  return joinDetails(CATEGORY_LABELS[program.category], position);
}

export function TrainScreen() {
  const plan = useAppSelector(selectActivePlan);
  const params = useLocalSearchParams();
  const { value, Content } =
    SECTIONS.find((section) => section.value === params.section) ?? SECTIONS[0];

  return (
    <Screen
      eyebrow={plan ? describePosition(plan) : undefined}
      title={plan?.program.title ?? 'Train'}
      action={plan ? <PlanMenu plan={plan} /> : null}
      isScrollable={false}
    >
      <View style={styles.segments}>
        <Segments
          label="Train"
          options={SECTIONS}
          value={value}
          onChange={(section) => router.setParams({ section })}
        />
      </View>
      <Content />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
