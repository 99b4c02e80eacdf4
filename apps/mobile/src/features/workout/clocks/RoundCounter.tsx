import { changeRoundCount } from '@muster/core/player/draft-timer';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Row';
import { useTapHaptic } from '../use-tap-haptic';
import { useUpdateDraft } from '../use-update-draft';
import { ClockReadout } from './ClockReadout';

export function RoundCounter({ roundCount }: { roundCount: number }) {
  const updateDraft = useUpdateDraft();
  const playTapHaptic = useTapHaptic();

  function handleChange(delta: 1 | -1) {
    playTapHaptic();
    updateDraft((draft) => changeRoundCount(draft, delta));
  }

  return (
    <Card>
      <Row align="stretch">
        <ClockReadout label="Rounds" value={String(roundCount)} color="text" />
        <Button
          label="−1"
          accessibilityLabel="Take back a round"
          isDisabled={roundCount === 0}
          onPress={() => handleChange(-1)}
        />
        <Button fill label="+1 round" onPress={() => handleChange(1)} />
      </Row>
    </Card>
  );
}
