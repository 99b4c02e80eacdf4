import { Badge, type BadgeProps } from '../../components/ui/Badge';
import { useAppSelector } from '../../store/hooks';
import type { LocalLog } from '../../sync/selectors';
import { selectDuplicateId, selectRejectedEntry } from './selectors';

const SYNC_BADGES: Record<LocalLog['syncState'] | 'rejected', BadgeProps> = {
  pending: { label: 'pending sync', tone: 'info', icon: 'cloud-upload-outline' },
  synced: { label: 'synced' },
  conflict: { label: 'conflict', tone: 'amber', icon: 'git-compare-outline' },
  rejected: { label: 'not accepted', tone: 'red', icon: 'alert-circle-outline' },
};

export function SyncBadge({ log }: { log: LocalLog }) {
  const isRejected = useAppSelector((state) => selectRejectedEntry(state, log.id) !== undefined);
  return <Badge {...SYNC_BADGES[isRejected ? 'rejected' : log.syncState]} />;
}

export function LogBadges({ log }: { log: LocalLog }) {
  const isDuplicate = useAppSelector((state) => selectDuplicateId(state, log.id) !== undefined);
  return (
    <>
      <SyncBadge log={log} />
      {isDuplicate ? <Badge tone="amber" label="possible duplicate" /> : null}
    </>
  );
}
