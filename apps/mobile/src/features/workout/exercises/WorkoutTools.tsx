import type { Movement } from '@muster/core/catalogue/movement';
import { addExercise } from '@muster/core/player/draft-exercises';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Row';
import { Sheet } from '../../../components/ui/Sheet';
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

  function addMovement(movement: Movement) {
    updateDraft((draft) => addExercise(draft, movement, athlete));
    closeSheet();
  }

  return (
    <Row>
      <Button fill icon="add" label="Add movement" onPress={() => setOpenSheet('movement')} />
      <Button icon="timer-outline" label="Clocks" onPress={() => setOpenSheet('clock')} />
      {openSheet === 'clock' ? <ClockSheet onClose={closeSheet} /> : null}
      {openSheet === 'movement' ? (
        <Sheet title="Add a movement" onClose={closeSheet}>
          <MovementPicker movements={movements} onPick={addMovement} />
        </Sheet>
      ) : null}
    </Row>
  );
}
