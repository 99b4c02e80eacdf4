import { formatDate } from '@muster/core/lib/dates';
import { formatWeight } from '@muster/core/units/format';
import { router } from 'expo-router';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { Figure } from '../../components/ui/Figure';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../sync/selectors';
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
          <Figure value={max ? formatWeight(max.valueKg, units) : 'Not set'} />
          <Text variant="small" color="muted">
            {max
              ? `${max.kind === 'tested' ? 'Tested' : 'Estimated'} ${formatDate(max.date, 'D MMM YYYY')}`
              : 'Add one and your workouts show what to lift.'}
          </Text>
        </Column>
        {openMax ? <Icon name="chevron-forward" color="muted" /> : null}
      </Row>
    </Card>
  );
}
