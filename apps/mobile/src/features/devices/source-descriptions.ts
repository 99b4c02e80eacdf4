import {
  countDaysBetween,
  LOCAL_DATE_FORMAT,
  DAYS_PER_WEEK,
  type LocalDate,
} from '@muster/core/lib/dates';
import { SOURCE_NAMES } from '@muster/core/readiness/metric';
import {
  isVendor,
  type BrokenLinkStatus,
  type LinkableSource,
} from '@muster/core/wearables/device-link';
import dayjs from 'dayjs';
import type { IconName } from '../../components/ui/Icon';

interface SourceDescription {
  icon: IconName;
  summary: string;
  unavailableMessage: string;
  deniedMessage: string;
  permissionSteps: string[];
}

const NOT_SET_UP = 'Your team’s server is not set up for it.';

export const SOURCE_DESCRIPTIONS: Record<LinkableSource, SourceDescription> = {
  whoop: {
    icon: 'pulse',
    summary: 'Recovery, sleep and workouts',
    unavailableMessage: `${NOT_SET_UP} You can still import a WHOOP export.`,
    deniedMessage: 'Allow Muster to read your recovery and sleep.',
    permissionSteps: ['Switch WHOOP off and on again in Devices.', 'Allow everything WHOOP lists.'],
  },
  garmin: {
    icon: 'watch-outline',
    summary: 'HRV, sleep and activities',
    unavailableMessage: NOT_SET_UP,
    deniedMessage: 'Garmin is not sharing your daily health stats with Muster.',
    permissionSteps: [
      'Open Garmin Connect and go to Settings.',
      'Choose Connected Apps, then Muster.',
      'Switch on daily health stats, activities and historical data.',
    ],
  },
  apple_health: {
    icon: 'heart',
    summary: 'Apple Watch and other apps',
    unavailableMessage: 'It works in the Muster app on an iPhone.',
    deniedMessage:
      'Access is off, or Health is empty. Allow Muster to read HRV, heart rate and sleep.',
    permissionSteps: [
      'On your iPhone, open the Health app and tap your picture.',
      'Choose Apps, then Muster. It is also in Settings, under Privacy & Security, then Health.',
      'Switch on every category, and come back to Muster.',
    ],
  },
  health_connect: {
    icon: 'heart',
    summary: 'Your watch and other apps',
    unavailableMessage: 'Install or update Health Connect from Google Play.',
    deniedMessage: 'Allow Muster to read HRV, heart rate and sleep.',
    permissionSteps: [
      'Open Health Connect.',
      'Choose App permissions, then Muster.',
      'Switch on every category, and come back to Muster.',
    ],
  },
};

export function describeLinkProblem(source: LinkableSource, status: BrokenLinkStatus) {
  const name = SOURCE_NAMES[source];
  switch (status) {
    case 'denied':
      return { title: `${name} access denied`, message: SOURCE_DESCRIPTIONS[source].deniedMessage };
    case 'revoked':
      return {
        title: `Reconnect ${name}`,
        message: `${name} no longer shares with Muster. Your earlier days are safe.`,
      };
    case 'error': {
      const cause = isVendor(source) ? 'did not answer' : 'could not be read';
      return {
        title: `${name} did not sync`,
        message: `${name} ${cause}. Your earlier days are safe.`,
      };
    }
  }
}

/** "today 06:41", "yesterday 22:10", "Monday 18:03" or "12 Dec 18:03". */
export function formatSyncTime(instant: string, today: LocalDate): string {
  const time = dayjs(instant);
  const ageInDays = countDaysBetween(time.format(LOCAL_DATE_FORMAT), today);
  if (ageInDays <= 0) return time.format('[today] HH:mm');
  if (ageInDays === 1) return time.format('[yesterday] HH:mm');
  return time.format(ageInDays < DAYS_PER_WEEK ? 'dddd HH:mm' : 'D MMM HH:mm');
}
