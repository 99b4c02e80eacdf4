import { expect, test } from 'vitest';
import { getAccessStatus } from './subscription';

const subscriber = { subscriptionActive: true, paidUntil: '2027-03-01T12:00:00.000Z' };
const lastSyncAt = '2027-02-20T06:00:00.000Z';

test('a user who has never paid is told apart from one who has lapsed', () => {
  const user = { subscriptionActive: false, paidUntil: null };

  expect(getAccessStatus(user, { today: '2027-02-20', lastSyncAt })).toBe('never_subscribed');
});

test('a lapse that the server has reported gets no grace', () => {
  const user = { ...subscriber, subscriptionActive: false };

  expect(getAccessStatus(user, { today: '2027-02-20', lastSyncAt })).toBe('lapsed');
});

test('offline, access holds through the 30th day after the renewal date', () => {
  expect(getAccessStatus(subscriber, { today: '2027-03-31', lastSyncAt })).toBe('active');
});

test('offline, access ends on the 31st day after the renewal date', () => {
  expect(getAccessStatus(subscriber, { today: '2027-04-01', lastSyncAt })).toBe('unconfirmed');
});

test('months offline within the paid period need no grace', () => {
  const dates = { today: '2027-02-28', lastSyncAt: '2026-06-01T06:00:00.000Z' };

  expect(getAccessStatus(subscriber, dates)).toBe('active');
});

test('a phone whose clock is a year fast keeps access while it syncs', () => {
  const dates = { today: '2028-02-20', lastSyncAt: '2028-02-20T06:00:00.000Z' };

  expect(getAccessStatus(subscriber, dates)).toBe('active');
});
