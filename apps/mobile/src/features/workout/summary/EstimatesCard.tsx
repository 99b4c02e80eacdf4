import { groupBy } from '@muster/core/lib/arrays';
import { findBestEstimate } from '@muster/core/player/max-estimate';
import type { LogContent } from '@muster/core/training/log';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../sync/selectors';
import { selectMovementsById } from '../../programs/selectors';
import { MaxOffer } from '../MaxOffer';

export function EstimatesCard({ content }: { content: LogContent }) {
  const units = useAppSelector(selectUnits);
  const movementsById = useAppSelector(selectMovementsById);

  const offers = [...groupBy(content.sets, (set) => set.movementId)].flatMap(
    ([movementId, sets]) => {
      const movement = movementsById.get(movementId);
      const estimate = findBestEstimate(sets, units);
      return movement?.isMaxTracked && estimate
        ? { movementId, movementName: movement.name, estimate }
        : [];
    },
  );
  if (offers.length === 0) return null;

  return (
    <Card label="Your best sets" gap="sm">
      {offers.map((offer) => (
        <Column key={offer.movementId}>
          <Text variant="bodyStrong">{offer.movementName}</Text>
          <MaxOffer {...offer} workoutDate={content.date} />
        </Column>
      ))}
    </Card>
  );
}
