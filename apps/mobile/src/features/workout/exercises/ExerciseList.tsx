import { groupBy } from '@muster/core/lib/arrays';
import { getBlock, isExerciseExpanded, isExerciseReduced } from '@muster/core/player/draft-queries';
import { getExerciseLetter } from '@muster/core/player/exercise-format';
import { Fragment, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { screenContentStyle } from '../../../components/ui/Screen';
import { useAppSelector } from '../../../store/hooks';
import { selectOpenDraft } from '../selectors';
import { BlockHeading } from './BlockHeading';
import { ExerciseCard } from './ExerciseCard';
import { useScrollIntoView } from './use-scroll-into-view';
import { WorkoutNotes } from './WorkoutNotes';
import { WorkoutTools } from './WorkoutTools';

function Blocks({ activeCardRef }: { activeCardRef: Ref<View> }) {
  const draft = useAppSelector(selectOpenDraft);
  const { snapshot, exercises, activeExerciseId } = draft;
  const exercisesByBlock = groupBy(exercises, (exercise) => exercise.blockIndex);

  return Array.from(exercisesByBlock, ([blockIndex, blockExercises]) => {
    const block = getBlock(snapshot.prescription, blockIndex);
    return (
      <Fragment key={blockIndex}>
        <BlockHeading block={block} blockIndex={blockIndex} />
        {blockExercises.map((exercise) => (
          <ExerciseCard
            key={exercise.id}
            ref={exercise.id === activeExerciseId ? activeCardRef : undefined}
            exercise={exercise}
            letter={getExerciseLetter(draft, exercise.id)}
            isMain={block.role === 'main'}
            isReduced={isExerciseReduced(draft, exercise)}
            isActive={exercise.id === activeExerciseId}
            isExpanded={isExerciseExpanded(draft, exercise)}
          />
        ))}
      </Fragment>
    );
  });
}

export function ExerciseList({ onFinish }: { onFinish: () => void }) {
  const prescription = useAppSelector((state) => selectOpenDraft(state).snapshot.prescription);
  const activeExerciseId = useAppSelector((state) => selectOpenDraft(state).activeExerciseId);
  const { scrollViewProps, contentRef, targetRef } = useScrollIntoView(activeExerciseId);

  return (
    <ScrollView {...scrollViewProps} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={screenContentStyle}>
        <WorkoutNotes prescription={prescription} />
        <Blocks activeCardRef={targetRef} />
        {activeExerciseId === null ? (
          <View ref={targetRef} collapsable={false}>
            <Button variant="primary" icon="flag" label="Finish workout" onPress={onFinish} />
          </View>
        ) : null}
        <WorkoutTools />
      </View>
    </ScrollView>
  );
}
