import { StyleSheet, View } from 'react-native';
import { spacing } from '../../components/theme';
import { Badge } from '../../components/ui/Badge';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { selectIsStorageFailing } from '../../store/app-slice';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../sync/status-slice';

export function StatusBanner() {
  const isStorageFailing = useAppSelector(selectIsStorageFailing);
  const isOffline = useAppSelector(selectIsOffline);

  if (isStorageFailing) {
    return (
      <View style={styles.banner}>
        <Notice
          tone="red"
          title="Not saved on this phone"
          message="Storage is full. Free some space, and keep Muster open until your changes have synced."
        />
      </View>
    );
  }
  return isOffline ? (
    <Row role="status" style={styles.banner}>
      <Badge icon="cloud-offline-outline" label="Offline · saved on this phone" />
    </Row>
  ) : null;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
