import { listLogFigures } from '@muster/core/history/log-figures';
import { splitIntoChunks } from '@muster/core/lib/arrays';
import type { LogContent } from '@muster/core/training/log';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { FigureRow } from '../../components/ui/FigureRow';
import { useAppSelector } from '../../store/hooks';
import { selectUnits, type LocalLog } from '../../sync/selectors';
import { SyncBadge } from './LogBadges';

const FIGURES_PER_ROW = 3;

export function LogTotalsCard({ log, content }: { log: LocalLog; content?: LogContent }) {
  const units = useAppSelector(selectUnits);
  const rows = splitIntoChunks(listLogFigures(log, content?.sets ?? [], units), FIGURES_PER_ROW);

  return (
    <Card label="Totals" accessory={<SyncBadge log={log} />}>
      {rows.map((figures, index) => (
        // A short row keeps the column width of a full one.
        <View key={index} style={{ width: `${(100 * figures.length) / FIGURES_PER_ROW}%` }}>
          <FigureRow figures={figures} />
        </View>
      ))}
    </Card>
  );
}
