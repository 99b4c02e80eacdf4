import { updateMeEndpoint } from '@muster/core/accounts/endpoints';
import type { ApiClient } from '@muster/core/api/endpoint';
import { createWriteEndpoint } from '@muster/core/sync/endpoints';
import { putLogEndpoint } from '@muster/core/training/endpoints';
import { buildLogRecord } from '@muster/core/training/log-record';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Acknowledgement } from './actions';
import type { QueueEntry } from './queue-entry';
import { RequestError } from './request-error';

const getWriteEndpoint = weakMapMemoize(createWriteEndpoint);

export async function sendEntry(
  api: ApiClient,
  { id: writeId, write }: QueueEntry,
): Promise<Acknowledgement> {
  if (write.kind === 'profile') {
    const user = await api.request(updateMeEndpoint, { body: { ...write.changes, writeId } });
    return { changes: [], user };
  }

  if (write.kind === 'log') {
    const { logId: id, version } = write;
    const reply = await api.request(putLogEndpoint, { params: { id }, body: version });
    if (reply.versionId !== version.versionId) throw new RequestError();
    return { changes: [{ collection: 'logs', id, data: buildLogRecord(id, reply.versions) }] };
  }

  const { collection, changes } = write;
  const items = Object.values(changes).filter((record) => record !== null);
  const deletedIds = Object.keys(changes).filter((id) => changes[id] === null);
  return api.request(getWriteEndpoint(collection), { body: { writeId, items, deletedIds } });
}
