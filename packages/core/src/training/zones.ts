export const MAX_EASY_ZONE = 2;

/** What each zone feels like, so that it can be followed without a heart rate monitor. */
const TALK_TESTS = [
  'effortless talk',
  'full sentences',
  'short sentences',
  'a few words',
  'no talking',
];

export function getTalkTest(zone: number): string {
  return TALK_TESTS[zone - 1] ?? '';
}
