import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../components/theme';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { BenchmarksSection } from '../benchmarks/BenchmarksSection';
import { MaxTrendsSection } from '../maxes/MaxTrendsSection';
import { RecoverySection } from './recovery/RecoverySection';
import { WorkloadSection } from './workload/WorkloadSection';

const SECTIONS = [
  { value: 'recovery', label: 'Recovery' },
  { value: 'load', label: 'Load' },
  { value: 'lifts', label: 'Lifts' },
  { value: 'benchmarks', label: 'Benchmarks' },
] as const;

const DAY_COUNT_OPTIONS = [
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
];

const WEEK_COUNT_OPTIONS = [
  { value: 12, label: '12 weeks' },
  { value: 52, label: '1 year' },
];

export function ProgressScreen() {
  const params = useLocalSearchParams();
  const section = SECTIONS.find(({ value }) => value === params.section)?.value ?? 'recovery';
  const [dayCount, setDayCount] = useState(30);
  const [weekCount, setWeekCount] = useState(12);

  const periodControl = (
    <View style={styles.period}>
      {section === 'recovery' ? (
        <Segments
          label="Period"
          options={DAY_COUNT_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
      ) : null}
      {section === 'load' ? (
        <Segments
          label="Period"
          options={WEEK_COUNT_OPTIONS}
          value={weekCount}
          onChange={setWeekCount}
        />
      ) : null}
    </View>
  );

  return (
    <Screen eyebrow="Your trends" title="Progress" action={periodControl} isScrollable={false}>
      <View style={styles.sections}>
        <Segments
          label="Progress"
          options={SECTIONS}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
      </View>
      {section === 'recovery' ? <RecoverySection dayCount={dayCount} /> : null}
      {section === 'load' ? <WorkloadSection weekCount={weekCount} /> : null}
      {section === 'lifts' ? <MaxTrendsSection /> : null}
      {section === 'benchmarks' ? <BenchmarksSection /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  period: { minWidth: 160 },
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
