import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { screenContentStyle } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../sync/selectors';
import { MissingDownloadState } from '../programs/MissingDownloadState';
import { LiftRow } from './LiftRow';
import { MaxSheet } from './MaxSheet';
import { selectLifts, type Lift } from './selectors';

export function MaxesSection() {
  const units = useAppSelector(selectUnits);
  const lifts = useAppSelector(selectLifts);
  const [editedLift, setEditedLift] = useState<Lift | null>(null);
  const liftsWithMax = lifts.filter(({ maxes }) => maxes.length > 0);
  const liftsWithoutMax = lifts.filter(({ maxes }) => maxes.length === 0);

  return (
    // The sheet is a descendant, so its Save button needs taps to pass an open keyboard.
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={screenContentStyle}>
      {lifts.length === 0 ? <MissingDownloadState subject="the lifts" /> : null}
      {liftsWithMax.length > 0 ? (
        <Card label="One-rep maxes" accessory="these set your loads" gap="sm">
          {liftsWithMax.map((lift) => (
            <LiftRow key={lift.movementId} lift={lift} units={units} />
          ))}
        </Card>
      ) : null}
      {liftsWithoutMax.length > 0 ? (
        <Card label="No max yet" gap="xs">
          <Text variant="small" color="muted">
            Add one, and your workouts show the load for each set.
          </Text>
          {liftsWithoutMax.map((lift) => (
            <ListRow
              key={lift.movementId}
              title={lift.name}
              trailing={<Text variant="smallStrong">+ Add</Text>}
              onPress={() => setEditedLift(lift)}
            />
          ))}
        </Card>
      ) : null}
      {editedLift ? <MaxSheet lift={editedLift} onClose={() => setEditedLift(null)} /> : null}
    </ScrollView>
  );
}
