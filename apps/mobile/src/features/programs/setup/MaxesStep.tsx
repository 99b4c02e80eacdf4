import { WEIGHT_UNITS } from '@muster/core/units/units';
import type { Control } from 'react-hook-form';
import { Card } from '../../../components/ui/Card';
import { NumberField } from '../../../components/ui/NumberField';
import { Text } from '../../../components/ui/Text';
import { useField } from '../../../hooks/use-field';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../sync/selectors';
import { selectMovementsById } from '../selectors';
import type { SetupValues } from './setup-form';

interface MaxesStepProps {
  control: Control<SetupValues>;
  movementIds: readonly string[];
}

function MaxField({ control, movementId }: { control: Control<SetupValues>; movementId: string }) {
  const units = useAppSelector(selectUnits);
  const name = useAppSelector(selectMovementsById).get(movementId)?.name ?? 'Lift';
  const field = useField(control, `maxesKg.${movementId}`);
  return <NumberField {...field} label={name} unit={WEIGHT_UNITS[units]} />;
}

export function MaxesStep({ control, movementIds }: MaxesStepProps) {
  return (
    <Card gap="lg">
      <Text color="muted">
        Loads are a share of the most that you can lift once. An estimate is fine. Leave a lift
        blank to choose its load as you go.
      </Text>
      {movementIds.map((movementId) => (
        <MaxField key={movementId} control={control} movementId={movementId} />
      ))}
    </Card>
  );
}
