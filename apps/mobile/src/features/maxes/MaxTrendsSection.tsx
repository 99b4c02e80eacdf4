import { router } from 'expo-router';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../sync/selectors';
import { MissingDownloadState } from '../programs/MissingDownloadState';
import { LiftRow } from './LiftRow';
import { MaxTrend } from './MaxTrend';
import { selectLifts } from './selectors';

export function MaxTrendsSection() {
  const units = useAppSelector(selectUnits);
  const lifts = useAppSelector(selectLifts);

  return (
    <List
      initialNumToRender={3}
      data={lifts.filter(({ maxes }) => maxes.length > 0)}
      keyExtractor={(lift) => lift.movementId}
      renderItem={({ item: lift }) => (
        <Card>
          <LiftRow lift={lift} units={units} />
          <MaxTrend lift={lift} units={units} />
        </Card>
      )}
      ListEmptyComponent={
        lifts.length === 0 ? (
          <MissingDownloadState subject="the lifts" />
        ) : (
          <EmptyState
            icon="barbell-outline"
            title="No maxes yet"
            message="Record a one-rep max, and each lift’s trend appears here."
          >
            <Button
              variant="primary"
              label="Add a max"
              onPress={() => router.navigate('/train?section=maxes')}
            />
          </EmptyState>
        )
      }
    />
  );
}
