import { StyleSheet } from 'react-native';
import { spacing } from '../../components/theme';
import { Badge } from '../../components/ui/Badge';
import { Row } from '../../components/ui/Row';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../sync/status-slice';
import { selectIsDisconnected } from './state/status-slice';

/** Hidden while the phone is offline, which the page frame already reports. */
export function ConnectionBanner() {
  const isDisconnected = useAppSelector(selectIsDisconnected);
  const isOffline = useAppSelector(selectIsOffline);
  if (!isDisconnected || isOffline) return null;
  return (
    <Row role="status" style={styles.banner}>
      <Badge icon="sync-outline" label="Reconnecting to chat" />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
