import { addExercise } from '@muster/core/player/draft-exercises';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Row';
import { useAppSelector } from '../../../store/hooks';
import { selectAthleteContext } from '../../daily-workout/selectors';
import { selectMovements } from '../../programs/catalogue-slice';
import { ClockSheet } from '../clocks/ClockSheet';
import { useUpdateDraft } from '../use-update-draft';
import { MovementPicker } from './MovementPicker';

export function WorkoutTools() {
  const updateDraft = useUpdateDraft();
  const athlete = useAppSelector(selectAthleteContext);
  const movements = useAppSelector(selectMovements);
  const [openSheet, setOpenSheet] = useState<'movement' | 'clock' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Row>
      <Button fill icon="add" label="Add movement" onPress={() => setOpenSheet('movement')} />
      <Button icon="timer-outline" label="Clocks" onPress={() => setOpenSheet('clock')} />
      {openSheet === 'clock' ? <ClockSheet onClose={closeSheet} /> : null}
      {openSheet === 'movement' ? (
        <MovementPicker
          title="Add a movement"
          movements={movements}
          onPick={(movement) => updateDraft((draft) => addExercise(draft, movement, athlete))}
          onClose={closeSheet}
        />
      ) : null}
    </Row>
  );
}
