import { listLogHighlights } from '@muster/core/history/log-highlights';
import type { LogSummary } from '@muster/core/training/log-record';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useAppSelector } from '../../../store/hooks';
import { selectLogs, selectUnits } from '../../../sync/selectors';
import { selectBenchmarks } from '../../benchmarks/selectors';

export function RecordsCard({ log }: { log: LogSummary }) {
  const units = useAppSelector(selectUnits);
  const logs = useAppSelector(selectLogs);
  const benchmarks = useAppSelector(selectBenchmarks);
  const highlights = listLogHighlights(log, { logs, benchmarks, units });
  if (highlights.length === 0) return null;

  return (
    <Card label="Records and tests">
      {highlights.map(({ title, detail, isRecord }) => (
        <ListRow
          key={title}
          icon={isRecord ? 'trophy-outline' : 'stopwatch-outline'}
          title={title}
          subtitle={detail}
          badge={isRecord ? <Badge tone="amber" label="Record" /> : null}
        />
      ))}
    </Card>
  );
}
