import { ListRow } from '../../components/ui/ListRow';
import type { LocalLog } from '../../sync/selectors';

export function LogRow({ log }: { log: LocalLog }) {
  return <ListRow title={log.title ?? 'Workout'} subtitle={`${log.durationMin} min`} />;
}
