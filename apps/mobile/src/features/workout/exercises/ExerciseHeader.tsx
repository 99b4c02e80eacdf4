import { activateExercise } from '@muster/core/player/draft-exercises';
import { isSetCompleted } from '@muster/core/player/draft-queries';
import {
  formatExerciseDetail,
  formatExerciseSummary,
  formatExerciseTitle,
} from '@muster/core/player/exercise-format';
import type { Exercise } from '@muster/core/training/draft';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../components/theme';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../sync/selectors';
import { useUpdateDraft } from '../use-update-draft';

interface ExerciseHeaderProps {
  exercise: Exercise;
  letter: string;
  isReduced: boolean;
  isExpanded: boolean;
}

function Marker(props: { letter: string; isDone: boolean; isExpanded: boolean }) {
  const color = props.isExpanded ? 'accent' : 'muted';
  if (props.isDone) return <Icon name="checkmark-circle" size={22} color="green" />;
  if (!props.letter) return <Icon name="ellipse" size={8} color={color} />;
  return (
    <Text variant="figure" color={color}>
      {props.letter}
    </Text>
  );
}

export function ExerciseHeader({ exercise, letter, isReduced, isExpanded }: ExerciseHeaderProps) {
  const updateDraft = useUpdateDraft();
  const units = useAppSelector(selectUnits);
  const { id, step, sets } = exercise;
  const subtitle = isExpanded
    ? formatExerciseDetail(exercise, isReduced, units)
    : formatExerciseSummary(exercise, units);

  const content = (
    <Row>
      <View style={styles.marker}>
        <Marker letter={letter} isDone={sets.every(isSetCompleted)} isExpanded={isExpanded} />
      </View>
      <Column fill>
        <Text variant={isExpanded ? 'heading' : 'bodyStrong'}>{formatExerciseTitle(step)}</Text>
        <Text variant="small" color="muted">
          {subtitle}
        </Text>
      </Column>
    </Row>
  );

  return (
    <Row gap="none">
      {isExpanded ? (
        <View style={styles.content}>{content}</View>
      ) : (
        <Touchable
          accessibilityHint="Shows its sets"
          onPress={() => updateDraft((draft) => activateExercise(draft, id))}
          style={styles.content}
        >
          {content}
        </Touchable>
      )}
      <IconButton
        icon={isExpanded ? 'play-circle' : 'play-circle-outline'}
        size={isExpanded ? 36 : 28}
        color={isExpanded ? 'accent' : 'muted'}
        label={`${step.movementName} video`}
        onPress={() => router.push(`/movement/${step.movementId}`)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingVertical: spacing.xs },
  marker: { minWidth: 24, alignItems: 'center' },
});
