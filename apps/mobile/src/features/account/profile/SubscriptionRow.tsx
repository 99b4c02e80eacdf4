import type { AccessStatus } from '@muster/core/accounts/subscription';
import dayjs from 'dayjs';
import { Badge, type BadgeProps } from '../../../components/ui/Badge';
import { ListRow } from '../../../components/ui/ListRow';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../sync/selectors';
import { selectAccessStatus } from '../selectors';

const BADGES: Record<AccessStatus, BadgeProps> = {
  active: { label: 'Active', tone: 'green' },
  never_subscribed: { label: 'None' },
  lapsed: { label: 'Ended', tone: 'red' },
  unconfirmed: { label: 'Not checked', tone: 'amber' },
};

export function SubscriptionRow() {
  const { paidUntil } = useAppSelector(selectUser);
  const status = useAppSelector(selectAccessStatus);
  const datePrefix = status === 'active' ? 'Runs until' : 'Ran until';

  return (
    <ListRow
      icon="card-outline"
      title="Subscription"
      badge={<Badge {...BADGES[status]} />}
      subtitle={paidUntil ? `${datePrefix} ${dayjs(paidUntil).format('D MMMM YYYY')}` : undefined}
    />
  );
}
