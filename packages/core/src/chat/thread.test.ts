import { createMessage } from '@muster/test/echo-socket';
import { expect, test } from 'vitest';
import { applyChanges, createThread, prependPage, trimThread } from './thread';

function createPage(positions, fields = {}) {
  const items = positions.map((position) => createMessage({ position }));
  return { items, pinnedItems: [], hasOlder: false, hasNewer: false, revision: 20, ...fields };
}

function listPositions(messages) {
  return messages.map(({ position }) => position);
}

function applyChange(thread, fields) {
  return applyChanges(thread, [createMessage(fields)], thread.revision + 1);
}

test('changes are merged by id and ordered by position', () => {
  const changes = [4, 2, 3].map((position) => createMessage({ position }));
  const thread = applyChanges(createThread(createPage([1, 2])), changes, 21);
  expect(listPositions(thread.messages)).toEqual([1, 2, 3, 4]);
});

test('a new message is not appended to a range that ends before the latest', () => {
  const thread = applyChange(createThread(createPage([5, 6], { hasNewer: true })), {
    position: 21,
  });
  expect(listPositions(thread.messages)).toEqual([5, 6]);
});

test('pinning a message before the range adds it to the pins only', () => {
  const thread = applyChange(createThread(createPage([5, 6], { hasOlder: true })), {
    position: 1,
    pinned: true,
  });
  expect([thread.messages, thread.pinnedMessages].map(listPositions)).toEqual([[5, 6], [1]]);
});

test('a tombstone removes the message, its pin and its quote', () => {
  const pinned = createMessage({ position: 1, pinned: true });
  const reply = createMessage({ position: 2, replyToId: pinned.id, quote: pinned });
  const thread = createThread(createPage([], { items: [pinned, reply], pinnedItems: [pinned] }));

  expect(applyChange(thread, { position: 1, deleted: true })).toMatchObject({
    messages: [{ id: reply.id, quote: null }],
    pinnedMessages: [],
  });
});

test('prepending the first page opens the range at its start', () => {
  const thread = prependPage(createThread(createPage([3], { hasOlder: true })), createPage([1, 2]));
  expect([listPositions(thread.messages), thread.minPosition]).toEqual([[1, 2, 3], null]);
});

test('trimming moves the start of the range to the oldest kept message', () => {
  const thread = trimThread(createThread(createPage([1, 2, 3])), 2);
  expect([listPositions(thread.messages), thread.minPosition]).toEqual([[2, 3], 2]);
});
