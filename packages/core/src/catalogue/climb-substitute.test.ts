import { expect, test } from 'vitest';
import { describeClimbSubstitute } from './climb-substitute';

test('each substitute for 1,000 ft has the same gain', () => {
  expect(describeClimbSubstitute(304.8, 'imperial')).toBe(
    'No hill? Do 750 step-ups on a 16 in box, 102 floors of stairs, or 1.26 mi on a treadmill at 15%.',
  );
});
