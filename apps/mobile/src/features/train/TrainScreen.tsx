import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../components/theme';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { HistorySection } from '../history/HistorySection';
import { MaxesSection } from '../maxes/MaxesSection';

/** Each section scrolls itself, with `screenContentStyle`. */
const SECTIONS = [
  { value: 'history', label: 'History', Content: HistorySection },
  { value: 'maxes', label: 'Maxes', Content: MaxesSection },
] as const;

export function TrainScreen() {
  const params = useLocalSearchParams();
  const { value, Content } =
    SECTIONS.find((section) => section.value === params.section) ?? SECTIONS[0];

  return (
    <Screen title="Train" isScrollable={false}>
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
