import { router } from 'expo-router';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { Figure } from '../../components/ui/Figure';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../sync/selectors';
import { buildMaxFigure, describeMax } from '../maxes/descriptions';
import { selectCurrentMaxes } from '../maxes/selectors';

export function MovementMaxCard({ movementId }: { movementId: string }) {
  const { units, subscriptionActive } = useAppSelector(selectUser);
  const max = useAppSelector(selectCurrentMaxes).get(movementId);
  // A lapsed subscriber can finish an open workout, but cannot open the maxes route.
  const openMax = subscriptionActive ? () => router.push(`/maxes/${movementId}`) : undefined;

  return (
    <Card label="Your max" gap="xs" onPress={openMax}>
      <Row>
        <Column fill>
          <Figure {...(max ? buildMaxFigure(max, units) : { value: 'Not set' })} />
          <Text variant="small" color="muted">
            {max ? describeMax(max) : 'Add one and your workouts show what to lift.'}
          </Text>
        </Column>
        {openMax ? <Icon name="chevron-forward" color="muted" /> : null}
      </Row>
    </Card>
  );
}
