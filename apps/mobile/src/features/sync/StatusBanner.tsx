import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../components/theme';
import { Badge } from '../../components/ui/Badge';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { Touchable } from '../../components/ui/Touchable';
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
    <Touchable
      accessibilityHint="Shows what is waiting to sync"
      onPress={() => router.navigate('/sync')}
      style={styles.offline}
    >
      <Row>
        <Badge icon="cloud-offline-outline" label="Offline · saved on this phone" />
      </Row>
    </Touchable>
  ) : null;
}

const styles = StyleSheet.create({
  offline: { alignSelf: 'flex-start', marginTop: -spacing.sm, paddingHorizontal: spacing.lg },
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
