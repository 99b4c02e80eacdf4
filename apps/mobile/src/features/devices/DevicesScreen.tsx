import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { goBack } from '../../components/navigation';
import { spacing } from '../../components/theme';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../store/hooks';
import { selectHasAccess } from '../account/selectors';
import { SourceList } from './SourceList';

function ManualSources() {
  return (
    <>
      <Text role="heading" variant="label" color="muted" style={styles.sectionLabel}>
        Other ways to add data
      </Text>
      <Card>
        <ListRow
          icon="document-text-outline"
          title="Import a file"
          subtitle="WHOOP, Oura or your own spreadsheet"
          onPress={() => router.push('/import')}
        />
      </Card>
      <Card>
        <ListRow
          icon="create-outline"
          title="Enter this morning"
          subtitle="Sleep, resting pulse and HRV by hand"
          onPress={() => router.push('/morning')}
        />
      </Card>
    </>
  );
}

/** Open to a lapsed subscriber, who must still be able to disconnect. */
export function DevicesScreen() {
  const hasAccess = useAppSelector(selectHasAccess);
  return (
    <Screen eyebrow="Profile" title="Devices" onBack={goBack}>
      <SourceList />
      {hasAccess ? <ManualSources /> : null}
      <Text variant="small" color="muted">
        When two sources report the same day, your dedicated wearable comes first. Muster never
        stores your location.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ sectionLabel: { marginTop: spacing.sm } });
