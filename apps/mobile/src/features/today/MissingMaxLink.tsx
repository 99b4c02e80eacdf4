import type { Prescription } from '@muster/core/training/prescription';
import { router } from 'expo-router';
import { ListRow } from '../../components/ui/ListRow';

/** Opens the first lift whose load is a percentage of a max that the athlete has not entered. */
export function MissingMaxLink({ prescription }: { prescription: Prescription }) {
  const lift = prescription.blocks
    .flatMap(({ steps }) => steps)
    .find(
      (step) => step.kind === 'sets' && step.pctOfMax !== undefined && step.maxKg === undefined,
    );
  if (!lift) return null;

  return (
    <ListRow
      title={`Add your ${lift.movementName} max`}
      subtitle="Muster then works out the load."
      onPress={() => router.push(`/maxes/${lift.movementId}`)}
    />
  );
}
