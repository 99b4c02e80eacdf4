import { expect, test } from 'vitest';
import { createSnippet } from './snippet';

test('the match keeps the case of the text', () => {
  expect(createSnippet('Go Rucking', 'ruck')).toEqual({
    before: 'Go ',
    match: 'Ruck',
    after: 'ing',
  });
});

test('a long prefix is cut at a word', () => {
  const { before } = createSnippet('one two three four five six ruck', 'ruck');
  expect(before).toBe('…three four five six ');
});

test('pattern characters in the query are literal', () => {
  expect(createSnippet('215 or 2.5 (easy)', '2.5 (').match).toBe('2.5 (');
});
