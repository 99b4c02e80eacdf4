import { router } from 'expo-router';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { retryEntry } from '../../sync/rejections';
import type { LocalLog } from '../../sync/selectors';
import { selectDuplicateId, selectRejectedEntry } from './selectors';

/** What needs the athlete's decision: a rejection, a conflict or a possible duplicate. */
export function LogNotices({ log: { id, versionIds } }: { log: LocalLog }) {
  const dispatch = useAppDispatch();
  const rejectedEntry = useAppSelector((state) => selectRejectedEntry(state, id));
  const duplicateId = useAppSelector((state) => selectDuplicateId(state, id));

  return (
    <>
      {rejectedEntry ? (
        <Notice
          tone="red"
          title="Not accepted, but kept on this phone"
          message={rejectedEntry.rejection}
        >
          <Row>
            <Button fill label="Edit workout" onPress={() => router.push(`/history/${id}/edit`)} />
            <Button fill label="Retry" onPress={() => dispatch(retryEntry(rejectedEntry.id))} />
          </Row>
        </Notice>
      ) : null}
      {versionIds.length > 1 ? (
        <Notice
          tone="amber"
          title="Edited on more than one phone"
          message="Every version is kept. The newest counts until you choose."
        >
          <Button label="Compare versions" onPress={() => router.push(`/history/${id}/conflict`)} />
        </Notice>
      ) : null}
      {duplicateId ? (
        <Notice
          tone="amber"
          title="Possible duplicate"
          message="This planned workout was logged twice, and both count toward your load. If you did it once, delete one."
        >
          <Button
            label="Open the other one"
            onPress={() => router.replace(`/history/${duplicateId}`)}
          />
        </Notice>
      ) : null}
    </>
  );
}
