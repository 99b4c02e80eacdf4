import type { UnitSystem } from '@muster/core/units/units';
import { router } from 'expo-router';
import { Figure } from '../../components/ui/Figure';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Row } from '../../components/ui/Row';
import { buildMaxFigure, describeMax } from './descriptions';
import type { Lift } from './selectors';

/** A lift with its current max. Opens the lift's history. */
export function LiftRow({ lift, units }: { lift: Lift; units: UnitSystem }) {
  const current = lift.maxes.at(-1);
  return (
    <ListRow
      title={lift.name}
      subtitle={current && describeMax(current)}
      trailing={
        <Row gap="xs">
          {current ? <Figure {...buildMaxFigure(current, units)} /> : null}
          <Icon name="chevron-forward" color="muted" />
        </Row>
      }
      onPress={() => router.push(`/maxes/${lift.movementId}`)}
    />
  );
}
