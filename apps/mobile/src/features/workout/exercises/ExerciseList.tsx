import { groupBy } from '@muster/core/lib/arrays';
import { getBlock, isExerciseExpanded, isExerciseReduced } from '@muster/core/player/draft-queries';
import { getExerciseLetter } from '@muster/core/player/exercise-format';
import { Fragment } from 'react';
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

export function ExerciseList({ onFinish }: { onFinish: () => void }) {
  const draft = useAppSelector(selectOpenDraft);
  const { snapshot, exercises, activeExerciseId } = draft;
  const { scrollViewProps, contentRef, targetRef } = useScrollIntoView(activeExerciseId);
  const exercisesByBlock = groupBy(exercises, (exercise) => exercise.blockIndex);

  return (
    <ScrollView {...scrollViewProps} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={screenContentStyle}>
        <WorkoutNotes prescription={snapshot.prescription} />
        {Array.from(exercisesByBlock, ([blockIndex, blockExercises]) => {
          const block = getBlock(snapshot.prescription, blockIndex);
          return (
            <Fragment key={blockIndex}>
              <BlockHeading block={block} blockIndex={blockIndex} />
              {blockExercises.map((exercise) => (
                <ExerciseCard
                  key={exercise.id}
                  ref={exercise.id === activeExerciseId ? targetRef : undefined}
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
        })}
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
