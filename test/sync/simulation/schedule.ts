import fc from 'fast-check';

const ACTION_TYPES = [
  'addLog',
  'addLog',
  'editLog',
  'editLog',
  'editLog',
  'deleteLog',
  'addMax',
  'deleteMax',
  'changeProfile',
  'changeProfile',
  'synchronize',
  'synchronize',
  'synchronize',
  'relaunch',
  'expireToken',
  'skewClock',
  'deliverDelayedRequest',
] as const;

const FAULTS = [
  'dropRequest',
  'dropReply',
  'delayRequest',
  'repeatRequest',
  'loginPage',
  'killInFlight',
] as const;

const actionArbitrary = fc.record({
  type: fc.constantFrom(...ACTION_TYPES),
  phoneIndex: fc.nat(1),
  /** Selects the record, value or clock offset. */
  choice: fc.nat(99),
});

/** What two phones do, and what happens to each request in turn. */
export const scheduleArbitrary = fc.record({
  actions: fc.array(actionArbitrary, { minLength: 12, maxLength: 24 }),
  faults: fc.array(fc.oneof(fc.constant('none'), fc.constantFrom(...FAULTS)), {
    minLength: 30,
    maxLength: 40,
  }),
});
