import { z } from 'zod';
import { CLOCK_NAMES } from '../training/step-format';
import type { Period } from './clock';

export const LEAD_IN_PERIOD: Period = { kind: 'lead_in', name: 'Get ready', durationSec: 10 };
export const EMOM_PERIOD_SEC = 60;

const durationSecSchema = z.int('Enter a time from 1 second to 24 hours.').min(1).max(86_400);
const minuteCountSchema = z.int('Enter whole minutes from 1 to 90.').min(1).max(90);

/** A clock that the athlete sets up in the player. */
export const clockSettingsSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('stopwatch') }),
  z.object({ type: z.literal('countdown'), durationSec: durationSecSchema }),
  z.object({ type: z.enum(['emom', 'amrap']), minuteCount: minuteCountSchema }),
  z.object({
    type: z.literal('interval'),
    workSec: z.int('Enter seconds from 1 to 3,600.').min(1).max(3600),
    restSec: z.int('Enter seconds from 0 to 3,600.').min(0).max(3600),
    roundCount: z.int('Enter from 1 to 50 rounds.').min(1).max(50),
  }),
]);
export type ClockSettings = z.infer<typeof clockSettingsSchema>;

export function formatPosition(index: number, count: number): string | undefined {
  return count > 1 ? `${index + 1} of ${count}` : undefined;
}

function buildRounds(name: string, roundCount: number, workSec: number, restSec: number): Period[] {
  const rest: Period = { kind: 'rest', name: 'Rest', durationSec: restSec };
  return Array.from({ length: roundCount }, (_, index): Period[] => {
    const position = formatPosition(index, roundCount);
    const work: Period = { kind: 'work', name, position, durationSec: workSec };
    return index > 0 && restSec > 0 ? [rest, work] : [work];
  }).flat();
}

export function buildSettingsPeriods(settings: ClockSettings): Period[] {
  const work = { kind: 'work', name: CLOCK_NAMES[settings.type] } as const;
  switch (settings.type) {
    case 'stopwatch':
      return [{ ...work, durationSec: null }];
    case 'countdown':
      return [{ ...work, durationSec: settings.durationSec }];
    case 'amrap':
      return [LEAD_IN_PERIOD, { ...work, durationSec: settings.minuteCount * 60 }];
    case 'emom':
      return [LEAD_IN_PERIOD, ...buildRounds('Minute', settings.minuteCount, EMOM_PERIOD_SEC, 0)];
    case 'interval': {
      const { roundCount, workSec, restSec } = settings;
      return [LEAD_IN_PERIOD, ...buildRounds('Work', roundCount, workSec, restSec)];
    }
  }
}
