import { router } from 'expo-router';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useAppSelector } from '../../store/hooks';
import { selectSyncProblem } from './selectors';

export function SyncProblemCard() {
  const problem = useAppSelector(selectSyncProblem);
  if (!problem) return null;
  return (
    <Card>
      <ListRow
        leading={<Icon name="alert-circle" size={24} color="amber" />}
        title={problem}
        subtitle="Nothing is lost. See what to do."
        onPress={() => router.push('/sync')}
      />
    </Card>
  );
}
