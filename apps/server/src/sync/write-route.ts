import { getCollection, type CollectionName, type RecordOf } from '@muster/core/sync/collections';
import { createWriteEndpoint } from '@muster/core/sync/endpoints';
import type { Database } from '@muster/db/client';
import { records } from '@muster/db/schema/records';
import { defineRoute, type Route } from '../lib/route';
import { deleteRecords, matchRecords, putRecords } from './records';
import { claimWriteId, runUserWrite, type UserWrite } from './user-write';

type PutItems<Name extends CollectionName> = (
  write: UserWrite,
  items: RecordOf<Name>[],
) => Promise<void>;

/**
 * Creates the batch `PUT` of a collection. It answers with the stored state of each id, which
 * differs from the request after a duplicate delivery or an edit of a deleted record.
 */
export function createWriteRoute<Name extends CollectionName>(
  db: Database,
  name: Name,
  putItems: PutItems<Name> = (write, items) => putRecords(write, name, items),
): Route {
  const definition = getCollection(name);

  return defineRoute(createWriteEndpoint(name), ({ user, body }) =>
    runUserWrite(db, user.id, async (write) => {
      if (await claimWriteId(write, body.writeId)) {
        await deleteRecords(write, name, body.deletedIds);
        await putItems(write, body.items);
      }

      const ids = [...body.items.map((item) => definition.getId(item)), ...body.deletedIds];
      const { collection, id, data } = records;
      const changes = await write.tx
        .select({ collection, id, data })
        .from(records)
        .where(matchRecords(user.id, name, { ids }));
      return { changes };
    }),
  );
}
