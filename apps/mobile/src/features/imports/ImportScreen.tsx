import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  importFileEndpoint,
  type ImportSummary,
} from '@muster/core/imports/endpoints';
import { router } from 'expo-router';
import { useState } from 'react';
import { goBack } from '../../components/navigation';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useServices } from '../../session/context';
import { RequestError } from '../../sync/request-error';
import { ImportSummaryCard } from './ImportSummaryCard';

const STAGES = [
  'Choosing the file',
  'Sending and reading the file',
  'Updating your scores',
] as const;

function FormatsCard() {
  return (
    <Card label="What Muster reads">
      <ListRow
        icon="pulse-outline"
        title="WHOOP export"
        subtitle="The zip from the WHOOP app, or physiological_cycles.csv from it"
      />
      <ListRow
        icon="ellipse-outline"
        title="Oura trends"
        subtitle="The CSV from Trends in Oura on the web"
      />
      <ListRow
        icon="grid-outline"
        title="Your own sheet"
        subtitle="A CSV with “date” and any of “hrv”, “resting hr”, “sleep hours” and “steps”"
      />
    </Card>
  );
}

export function ImportScreen() {
  const { api, ports, synchronize } = useServices();
  const [stage, setStage] = useState<(typeof STAGES)[number]>(STAGES[0]);
  const [summary, setSummary] = useState<ImportSummary | null>(null);

  const importFile = useAsyncAction(async () => {
    setStage('Choosing the file');
    const file = await ports.pickFile();
    if (!file) return;
    setSummary(null);
    if (file.sizeBytes > MAX_IMPORT_BYTES) {
      throw new RequestError(
        413,
        'payload_too_large',
        `${file.name} is larger than the limit of ${MAX_IMPORT_MEGABYTES} MB.`,
      );
    }

    setStage('Sending and reading the file');
    const result = await api.request(importFileEndpoint, { body: await file.readBytes() });
    setStage('Updating your scores');
    await synchronize();
    setSummary(result);
  });

  const footer = summary ? (
    <Row>
      <Button label="Another file" onPress={importFile.run} />
      <Button fill variant="primary" label="Go to Today" onPress={() => router.dismissTo('/')} />
    </Row>
  ) : (
    <Button
      variant="primary"
      icon="document-text-outline"
      label="Choose a file"
      isLoading={importFile.isPending}
      onPress={importFile.run}
    />
  );

  return (
    <Screen eyebrow="Devices" title="Import a file" onBack={goBack} footer={footer}>
      {importFile.isPending ? (
        <Card>
          <Text role="status" variant="bodyStrong">{`${stage}…`}</Text>
          <ProgressBar fraction={STAGES.indexOf(stage) / STAGES.length} color="accent" />
        </Card>
      ) : null}
      <Notice tone="red" title="Not imported" message={importFile.errorMessage} />
      {summary ? <ImportSummaryCard summary={summary} /> : <FormatsCard />}
      <Text variant="small" color="muted">
        Importing needs a connection. It erases nothing, and importing the same file twice is
        harmless.
      </Text>
    </Screen>
  );
}
