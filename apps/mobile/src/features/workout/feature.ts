import type { Feature } from '../../store/types';
import { startClockCues } from './clocks/clock-cues';
import { startClockNotices } from './clocks/clock-notices';
import { soundSliceDefinition } from './clocks/sound-slice';

export const workoutFeature: Feature = {
  slices: [soundSliceDefinition],
  start(context) {
    startClockCues(context);
    startClockNotices(context);
  },
};
