import type { MovementKind } from '@muster/core/catalogue/movement';
import { useLocalSearchParams } from 'expo-router';
import { goBack } from '../../components/navigation';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { LoadingState } from '../../components/ui/LoadingState';
import { NumberedList } from '../../components/ui/NumberedList';
import { Screen } from '../../components/ui/Screen';
import { Demonstration } from './Demonstration';
import { MovementMaxCard } from './MovementMaxCard';
import { useMovement } from './use-movement';

const KIND_LABELS: Record<MovementKind, string> = {
  barbell: 'Barbell',
  implement: 'Free weight',
  bodyweight: 'Bodyweight',
  mobility: 'Mobility',
  run: 'Running',
  ruck: 'Rucking',
  climb: 'Climbing',
  cardio: 'Endurance',
};

export function MovementScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { movement, isFetched, ...loading } = useMovement(id);

  if (!movement) {
    return (
      <Screen title="Movement" onBack={goBack}>
        {isFetched ? (
          <EmptyState
            icon="barbell-outline"
            title="Movement not found"
            message="Go back, and open it from your workout."
          />
        ) : (
          <LoadingState {...loading} />
        )}
      </Screen>
    );
  }

  return (
    <Screen eyebrow={KIND_LABELS[movement.kind]} title={movement.name} onBack={goBack}>
      <Demonstration key={movement.videoUrl} movement={movement} />
      <Card label="Coaching cues">
        <NumberedList items={movement.cues} />
      </Card>
      {movement.isMaxTracked ? <MovementMaxCard movementId={movement.id} /> : null}
    </Screen>
  );
}
