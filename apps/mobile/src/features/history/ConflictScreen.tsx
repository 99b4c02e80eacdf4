import { getLogTitle } from '@muster/core/history/log-format';
import { compareVersions, type ComparisonRow } from '@muster/core/history/version-comparison';
import type { LogVersion } from '@muster/core/training/log';
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { goBack } from '../../components/navigation';
import { radii, spacing, tones } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { EmptyState } from '../../components/ui/EmptyState';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useSave } from '../../hooks/use-save';
import { useAppSelector } from '../../store/hooks';
import { selectUnits, type LocalLog } from '../../sync/selectors';
import { saveLogWithBenchmark } from './log-actions';
import { LogGate } from './LogGate';

const VERSION_NAMES = ['Newer', 'Older'];

function DifferenceRow({ row: { label, values } }: { row: ComparisonRow }) {
  return (
    <Column gap="xs">
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Row align="stretch">
        {values.map((value, index) => (
          <View key={index} style={styles.cell}>
            <Text color={value ? 'text' : 'muted'}>{value ?? 'Not in this version'}</Text>
          </View>
        ))}
      </Row>
    </Column>
  );
}

/** Of more than two rival versions, the two newest are settled first. */
function VersionComparison({ log, versions }: { log: LocalLog; versions: LogVersion[] }) {
  const saveWrite = useSave();
  const units = useAppSelector(selectUnits);
  const rows = compareVersions(versions, units);
  const differences = rows.filter((row) => row.isDifferent);

  const keep = useAsyncAction(async (version: LogVersion) => {
    if (log.versionIds.length === versions.length) goBack();
    const replaces = versions.map(({ versionId }) => versionId);
    await saveWrite(saveLogWithBenchmark(log.id, version, replaces), 'Version kept');
  });

  return (
    <Screen
      eyebrow={getLogTitle(log)}
      title="Choose a version"
      onBack={goBack}
      footer={
        <Row>
          {versions.map((version, index) => (
            <Button
              key={version.versionId}
              fill
              label={`Keep ${VERSION_NAMES[index]?.toLowerCase()}`}
              onPress={() => keep.run(version)}
            />
          ))}
        </Row>
      }
    >
      <Text color="muted">
        The newer version counts until you choose. The one you keep replaces the other on all your
        phones.
      </Text>
      <Card label="What differs">
        <Row>
          {versions.map(({ versionId, updatedAt }, index) => (
            <Column key={versionId} fill accessible>
              <Text variant="heading">{VERSION_NAMES[index]}</Text>
              <Text variant="small" color="muted">
                {dayjs(updatedAt).format('[Saved] D MMM, HH:mm')}
              </Text>
            </Column>
          ))}
        </Row>
        {differences.map((row) => (
          <DifferenceRow key={row.label} row={row} />
        ))}
        {differences.length === 0 ? <Text>Both hold the same figures. Keep either.</Text> : null}
      </Card>
      {differences.length < rows.length ? (
        <Card label="The same in both" gap="sm">
          {rows
            .filter((row) => !row.isDifferent)
            .map(({ label, values }) => (
              <Row key={label} accessible align="flex-start" justify="space-between">
                <Text color="muted">{label}</Text>
                <Text align="right">{values[0]}</Text>
              </Row>
            ))}
        </Card>
      ) : null}
    </Screen>
  );
}

export function ConflictScreen() {
  return (
    <LogGate>
      {({ log }) =>
        log.versions && log.versions.length > 1 ? (
          <VersionComparison log={log} versions={log.versions.slice(0, VERSION_NAMES.length)} />
        ) : (
          <Screen eyebrow={getLogTitle(log)} title="Choose a version" onBack={goBack}>
            <EmptyState
              icon="checkmark-circle-outline"
              title="Nothing left to choose"
              message="This workout has one version now. Go back to see it."
            />
          </Screen>
        )
      }
    </LogGate>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: tones.amber.backgroundColor,
  },
});
