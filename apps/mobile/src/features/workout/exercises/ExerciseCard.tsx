import type { Exercise } from '@muster/core/training/draft';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../components/theme';
import { Text } from '../../../components/ui/Text';
import { ExerciseHeader } from './ExerciseHeader';
import { ExerciseMaxOffer } from './ExerciseMaxOffer';
import { GuidedStep } from './GuidedStep';
import { SetTable } from './SetTable';

interface ExerciseCardProps {
  ref?: Ref<View>;
  exercise: Exercise;
  letter: string;
  /** False in a warm-up, cool-down or mobility block. */
  isMain: boolean;
  isReduced: boolean;
  /** True for the exercise that has the next set. */
  isActive: boolean;
  isExpanded: boolean;
}

export function ExerciseCard({
  ref,
  exercise,
  letter,
  isMain,
  isReduced,
  isActive,
  isExpanded,
}: ExerciseCardProps) {
  const Body = exercise.isGuided ? GuidedStep : SetTable;

  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <ExerciseHeader
        exercise={exercise}
        letter={letter}
        isReduced={isReduced}
        isExpanded={isExpanded}
      />
      {isExpanded && exercise.step.notes ? (
        <Text variant="small" style={styles.notes}>
          {exercise.step.notes}
        </Text>
      ) : null}
      {isExpanded ? <Body exercise={exercise} isMain={isMain} isActive={isActive} /> : null}
      <ExerciseMaxOffer exercise={exercise} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The rows are touch targets with their own margins, so there is less padding than in `Card`.
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  notes: { paddingBottom: spacing.xs },
});
