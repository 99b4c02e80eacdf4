import { getLogTitle } from '@muster/core/history/log-format';
import { router } from 'expo-router';
import { goBack } from '../../../components/navigation';
import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { ActivityFillOffer } from '../../history/ActivityFillOffer';
import { LogGate } from '../../history/LogGate';
import { LogSetsCard } from '../../history/LogSetsCard';
import { LogTotalsCard } from '../../history/LogTotalsCard';
import { EstimatesCard } from './EstimatesCard';
import { RecordsCard } from './RecordsCard';

export function SummaryScreen() {
  return (
    <LogGate>
      {({ log, content }) => (
        <Screen
          eyebrow={getLogTitle(log)}
          title="Workout done"
          action={<Button label="Edit" onPress={() => router.push(`/history/${log.id}/edit`)} />}
          footer={<Button variant="primary" label="Done" onPress={goBack} />}
        >
          <LogTotalsCard log={log} content={content} />
          <ActivityFillOffer log={log} content={content} />
          <RecordsCard log={log} />
          <EstimatesCard content={content} />
          <LogSetsCard content={content} />
        </Screen>
      )}
    </LogGate>
  );
}
