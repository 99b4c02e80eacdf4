import { router } from 'expo-router';
import { useState } from 'react';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { selectToday } from '../../store/app-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { QueueEntry } from '../../sync/queue-entry';
import { discardEntry, retryEntry } from '../../sync/rejections';
import { formatSyncTime } from '../devices/source-descriptions';
import { describeWrite } from './describe-write';

function RejectionActions({ entry: { id, write, rejection } }: { entry: QueueEntry }) {
  const dispatch = useAppDispatch();
  const [isDiscarding, setIsDiscarding] = useState(false);

  return (
    <>
      <Notice tone="red" message={rejection} />
      <Row>
        <Button fill label="Retry" onPress={() => dispatch(retryEntry(id))} />
        {write.kind === 'log' ? (
          <Button fill label="Edit" onPress={() => router.push(`/history/${write.logId}`)} />
        ) : null}
        <Button fill variant="danger" label="Discard" onPress={() => setIsDiscarding(true)} />
      </Row>
      {isDiscarding ? (
        <ConfirmDialog
          title="Discard this change?"
          message="It exists only on this phone, so it cannot be brought back."
          confirmLabel="Discard change"
          onConfirm={() => dispatch(discardEntry(id))}
          onCancel={() => setIsDiscarding(false)}
        />
      ) : null}
    </>
  );
}

export function QueueEntryCard({ entry }: { entry: QueueEntry }) {
  const today = useAppSelector(selectToday);
  const isRejected = entry.rejection !== null;
  return (
    <Card>
      <ListRow
        title={describeWrite(entry.write)}
        subtitle={`Saved ${formatSyncTime(entry.queuedAt, today)}`}
        trailing={
          isRejected ? (
            <Badge label="not accepted" tone="red" />
          ) : (
            <Badge label="pending sync" tone="info" />
          )
        }
      />
      {isRejected ? <RejectionActions entry={entry} /> : null}
    </Card>
  );
}
