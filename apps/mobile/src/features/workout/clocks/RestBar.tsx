import { getDisplaySec, type Clock } from '@muster/core/player/clock';
import { adjustRest, clearRest } from '@muster/core/player/draft-rest';
import { formatClock } from '@muster/core/units/format';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Row';
import { useUpdateDraft } from '../use-update-draft';
import { ClockReadout } from './ClockReadout';
import { useCurrentClock } from './use-clock';

const REST_STEP_SEC = 15;

export function RestBar({ storedClock }: { storedClock: Clock }) {
  const updateDraft = useUpdateDraft();
  const clock = useCurrentClock(storedClock);

  if (!clock.isRunning) {
    return (
      <Row>
        <ClockReadout label="Rest is over" value="Go" color="green" />
        <Button
          label="Hide"
          accessibilityLabel="Hide rest"
          onPress={() => updateDraft(clearRest)}
        />
      </Row>
    );
  }
  return (
    <Row>
      <ClockReadout label="Rest" value={formatClock(getDisplaySec(clock))} color="text" />
      <Button
        label={`−${REST_STEP_SEC}`}
        accessibilityLabel={`Rest ${REST_STEP_SEC} seconds less`}
        onPress={() => updateDraft((draft) => adjustRest(draft, -REST_STEP_SEC))}
      />
      <Button
        label={`+${REST_STEP_SEC}`}
        accessibilityLabel={`Rest ${REST_STEP_SEC} seconds more`}
        onPress={() => updateDraft((draft) => adjustRest(draft, REST_STEP_SEC))}
      />
      <Button label="Skip" accessibilityLabel="Skip rest" onPress={() => updateDraft(clearRest)} />
    </Row>
  );
}
