import { formatLogTotals, getLogTitle } from '@muster/core/history/log-format';
import { formatDate } from '@muster/core/lib/dates';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/ui/Column';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../store/hooks';
import { selectUnits, type LocalLog } from '../../sync/selectors';
import { LogBadges } from './LogBadges';

export function LogRow({ log }: { log: LocalLog }) {
  const units = useAppSelector(selectUnits);
  return (
    <ListRow
      leading={
        <Column align="center" style={styles.date}>
          <Text variant="label" color="muted">
            {formatDate(log.date, 'ddd')}
          </Text>
          <Text variant="figure">{formatDate(log.date, 'D')}</Text>
        </Column>
      }
      title={getLogTitle(log)}
      subtitle={formatLogTotals(log, units)}
      badge={<LogBadges log={log} />}
      onPress={() => router.push(`/history/${log.id}`)}
    />
  );
}

const styles = StyleSheet.create({ date: { minWidth: 32 } });
