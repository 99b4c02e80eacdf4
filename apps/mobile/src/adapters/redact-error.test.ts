import { inspect } from 'node:util';
import { expect, test } from 'vitest';
import { redactError } from './redact-error';

test('the type and the stack frames are kept', () => {
  const redacted = redactError(new RangeError('Out of range'));

  expect(redacted.name).toBe('RangeError');
  expect(redacted.stack).toContain('redact-error.test.ts');
});

test.for([
  ['a message', new Error('Invalid value SECRET')],
  ['a message line that looks like a frame', new Error('Meet\n    at SECRET')],
  ['a cause', new Error('Failed', { cause: 'SECRET' })],
  ['a thrown string', 'SECRET'],
])('user data in %s is removed', ([, thrown]) => {
  expect(inspect(redactError(thrown), { showHidden: true })).not.toContain('SECRET');
});
