import { expect, test } from 'vitest';
import { appendEntry, type QueueEntry } from './queue-entry';

function createEntry(changes: Record<string, string>, rejection: string | null = null): QueueEntry {
  const write = { kind: 'records', collection: 'shoppingItems', changes } as const;
  return { id: JSON.stringify(changes), queuedAt: '2027-01-04T08:00:00.000Z', write, rejection };
}

test('correcting one record of a rejected batch keeps a later edit of another', () => {
  const queue = [
    createEntry({ oats: 'old', rice: 'old' }, 'Invalid'),
    createEntry({ rice: 'new' }),
  ];

  expect(appendEntry(queue, createEntry({ oats: 'new' }))).toMatchObject([
    { write: { changes: { oats: 'new', rice: 'new' } }, rejection: null },
  ]);
});

test('a correction leaves the entries of unrelated records in the queue', () => {
  const unrelatedEntry = createEntry({ rice: 'new' });
  const correction = createEntry({ oats: 'new' });
  const queue = [createEntry({ oats: 'old' }, 'Invalid'), unrelatedEntry];

  expect(appendEntry(queue, correction)).toEqual([unrelatedEntry, correction]);
});
