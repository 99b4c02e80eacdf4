import { joinDetails } from '../lib/text';
import { formatClock } from '../units/format';
import {
  getCurrentPeriod,
  getDisplaySec,
  getNextPeriod,
  getTotalElapsedSec,
  listLaps,
  type Clock,
} from './clock';

interface ClockDescription {
  /** For example "Climb · 3 of 5". */
  label: string;
  time: string;
  /** For example "then 3:00 recovery". */
  caption: string;
  isFinished: boolean;
}

/** For use inside a sentence: lower-cases "Recovery" and leaves "AMRAP". */
export function uncapitalizeName(name: string): string {
  return name.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}

function formatNextPeriod(clock: Clock): string | undefined {
  const period = getNextPeriod(clock);
  if (!period) return undefined;
  const duration = period.durationSec === null ? '' : `${formatClock(period.durationSec)} `;
  return `then ${duration}${uncapitalizeName(period.name)}`;
}

/** The split of an open-ended repeat, shown during the recovery that follows it. */
function formatLastSplit(clock: Clock): string | undefined {
  const lap = listLaps(clock).at(-2);
  const isSplit = getCurrentPeriod(clock)?.kind === 'rest' && lap?.period.durationSec === null;
  return isSplit ? `last ${formatClock(Math.floor(lap.elapsedSec))}` : undefined;
}

export function describeClock(clock: Clock): ClockDescription {
  const period = getCurrentPeriod(clock);
  if (!period) {
    const time = formatClock(getTotalElapsedSec(clock));
    return { label: 'Finished', time, caption: 'in all', isFinished: true };
  }
  return {
    label: joinDetails(period.name, period.position),
    time: formatClock(getDisplaySec(clock)),
    caption: clock.isRunning
      ? joinDetails(formatLastSplit(clock), formatNextPeriod(clock))
      : 'paused',
    isFinished: false,
  };
}
