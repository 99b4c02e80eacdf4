import { readCatalogue } from '@muster/test/catalogue';
import { expect, test } from 'vitest';
import { filterNextPrograms, rankPrograms, suggestWeekdays } from './recommendation';

const { programs, getProgram } = await readCatalogue();

test.for([
  ['strength', [1, 2, 3, 4, 5, 6, 7], 'barbell-strength'],
  ['endurance', [1, 2, 3], 'five-to-ten-km'],
  ['endurance', [4, 5, 6, 7], 'half-marathon'],
  ['selection', [1, 2, 3], 'ruck-base'],
  ['selection', [4, 5], 'twelve-mile-ruck'],
  ['selection', [6, 7], 'selection-preparation'],
  ['mountain', [1, 2, 3, 4, 5, 6, 7], 'mountain-ascent'],
  ['hybrid', [1, 2, 3], 'tactical-fitness'],
  ['hybrid', [4, 5, 6, 7], 'lift-and-run'],
  ['fat_loss', [1, 2, 3], 'anywhere-conditioning'],
  ['fat_loss', [4, 5, 6, 7], 'functional-fitness'],
])('the goal %s on %j days is recommended %s', ([goal, dayCounts, expectedId]) => {
  for (const daysPerWeek of dayCounts) {
    expect(rankPrograms(programs, { goal, daysPerWeek })[0].id).toBe(expectedId);
  }
});

test('the program after an intermediate one is not for beginners', () => {
  const levels = filterNextPrograms(programs, getProgram('twelve-mile-ruck')).map(
    ({ level }) => level,
  );
  expect(new Set(levels)).toEqual(new Set(['intermediate', 'advanced']));
});

test.for([
  [1, [6]],
  [2, [2, 6]],
  [3, [2, 4, 6]],
  [7, [1, 2, 4, 6]],
])('an athlete with %i days is offered the weekdays %j', ([dayCount, expected]) => {
  expect(suggestWeekdays({ suggestedWeekdays: [1, 2, 4, 6] }, dayCount)).toEqual(expected);
});
