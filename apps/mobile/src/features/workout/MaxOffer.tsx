import { formatCompactSet } from '@muster/core/history/log-format';
import type { LocalDate } from '@muster/core/lib/dates';
import { isRecordEstimate, type MaxEstimate } from '@muster/core/player/max-estimate';
import { formatWeight } from '@muster/core/units/format';
import { useState } from 'react';
import { Column } from '../../components/ui/Column';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useSave } from '../../hooks/use-save';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../sync/selectors';
import { saveMax } from '../maxes/max-actions';
import { selectCurrentMaxes, selectMaxes } from '../maxes/selectors';

interface MaxOfferProps {
  movementId: string;
  movementName: string;
  estimate: MaxEstimate;
  workoutDate: LocalDate;
}

/** Offers the Epley estimate as the new max. */
export function MaxOffer({ movementId, movementName, estimate, workoutDate }: MaxOfferProps) {
  const saveWrite = useSave();
  const units = useAppSelector(selectUnits);
  const maxes = useAppSelector(selectMaxes).filter((max) => max.movementId === movementId);
  const currentMaxKg = useAppSelector(selectCurrentMaxes).get(movementId)?.valueKg ?? 0;
  const [isConfirming, setIsConfirming] = useState(false);

  const { valueKg } = estimate;
  const weight = formatWeight(valueKg, units);
  const isRecord = isRecordEstimate(estimate, maxes, workoutDate);
  const save = useAsyncAction(async () => {
    setIsConfirming(false);
    await saveWrite(saveMax({ movementId, valueKg, kind: 'estimated' }), 'Max saved');
  });

  return (
    <Row>
      {isRecord ? <Icon name="trophy" color="amber" /> : null}
      <Column fill>
        {isRecord ? (
          <Text variant="label" color="amber">
            Record
          </Text>
        ) : null}
        <Text variant="small" color={isRecord ? 'text' : 'muted'}>
          {`Estimated max ${weight} from ${formatCompactSet(estimate, units)}`}
        </Text>
      </Column>
      {valueKg === currentMaxKg ? (
        <Text variant="smallStrong" color="muted">
          Your max
        </Text>
      ) : (
        <TextButton
          label="Save"
          accessibilityLabel={`Save ${weight} as your ${movementName} max`}
          onPress={valueKg < currentMaxKg ? () => setIsConfirming(true) : save.run}
        />
      )}
      {isConfirming ? (
        <ConfirmDialog
          title="Lower your max?"
          message={`${movementName} would go from ${formatWeight(currentMaxKg, units)} to ${weight}, and your next workouts would be lighter.`}
          confirmLabel={`Lower it to ${weight}`}
          onConfirm={save.run}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </Row>
  );
}
