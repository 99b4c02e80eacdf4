import { z } from 'zod';
import { userSchema } from '../accounts/user';
import { defineEndpoint } from '../api/endpoint';
import { createTextSchema, instantSchema, localDateSchema, uuidSchema } from '../lib/schemas';
import { changeListSchema } from './change';
import { getCollection, type CollectionName } from './collections';

export const MAX_RECORDS_PER_WRITE = 400;

const changePageSchema = changeListSchema.extend({
  /** Pass as `cursor` to continue. */
  cursor: z.int(),
  /** A cursor is valid only within its epoch. Restoring a backup starts a new one. */
  epoch: uuidSchema,
  hasMore: z.boolean(),
  user: userSchema,
  serverTime: instantSchema,
});
export type ChangePage = z.infer<typeof changePageSchema>;

export const pullChangesEndpoint = defineEndpoint({
  method: 'get',
  path: '/changes',
  summary: 'List the personal records that changed after `cursor`',
  access: 'user',
  query: z.object({
    cursor: z.coerce.number<number>().int().min(0),
    /** The epoch that `cursor` belongs to. With any other, the pull starts from zero. */
    epoch: uuidSchema.optional(),
    /** The phone's date, which selects the records that it caches. */
    today: localDateSchema,
  }),
  response: changePageSchema,
});

export function createWriteEndpoint<Name extends CollectionName>(name: Name) {
  const { schema, writePath } = getCollection(name);
  if (writePath === undefined) throw new Error(`Collection "${name}" has no writePath.`);

  return defineEndpoint({
    method: 'put',
    path: writePath,
    summary: `Replace or delete ${name} by id; a repeated \`writeId\` changes nothing`,
    access: 'user',
    body: z.object({
      writeId: uuidSchema.optional(),
      items: z.array(schema).max(MAX_RECORDS_PER_WRITE),
      deletedIds: z.array(createTextSchema(200)).max(MAX_RECORDS_PER_WRITE).default([]),
    }),
    response: changeListSchema,
  });
}
