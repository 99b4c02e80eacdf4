import type { Message } from '@muster/core/chat/message';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/ui/Text';
import { selectToday } from '../../store/app-slice';
import { useAppSelector } from '../../store/hooks';
import { formatTimestamp } from './format';

/** Aligns itself to the end of its row. */
export function Timestamp({ message }: { message: Message }) {
  const today = useAppSelector(selectToday);
  return (
    <Text variant="small" color="muted" style={styles.timestamp}>
      {formatTimestamp(message, today)}
    </Text>
  );
}

const styles = StyleSheet.create({ timestamp: { flexShrink: 0, marginLeft: 'auto' } });
