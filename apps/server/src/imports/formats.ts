import type { MetricValues, Source } from '@muster/core/readiness/metric';

export type MetricField = keyof MetricValues;

/** Any one of these names identifies the column. Case, spaces and punctuation are ignored. */
export type HeaderNames = readonly string[];

export interface ValueColumn {
  field: MetricField;
  names: HeaderNames;
  /** The unit of a duration that is not in minutes. */
  unit?: 'seconds' | 'hours';
}

export interface FileFormat {
  source: Source;
  date: HeaderNames;
  /** With `date` and at least one value column, these identify the format. */
  required: HeaderNames[];
  values: ValueColumn[];
  isNap?(getCell: (names: HeaderNames) => string): boolean;
}

// WHOOP writes its headers in the account's language: English, German, Spanish or French.
const CYCLE_START = [
  'Cycle start time',
  'Startzeit des Zyklus',
  'Hora de inicio del ciclo',
  'Heure de début du cycle',
];
const SLEEP_ONSET = [
  'Sleep onset',
  'Beginn des Schlafs',
  'Inicio del sueño',
  'Premiers signes de sommeil',
];
const WAKE_ONSET = [
  'Wake onset',
  'Beginn des Aufwachens',
  'Inicio de la vigilia',
  'Premiers signes de réveil',
];
const NAP = ['Nap', 'Nickerchen', 'Siesta', 'Sieste'];
const WHOOP_HRV = [
  'Heart rate variability (ms)',
  'Herzfrequenzvariabilität (ms)',
  'Variabilidad de la frecuencia cardíaca (ms)',
  'Variabilité de la fréquence cardiaque (ms)',
];
const WHOOP_RESTING_HR = [
  'Resting heart rate (bpm)',
  'Ruheherzfrequenz (Schläge pro Minute)',
  'Frecuencia cardíaca en reposo (lpm)',
  'Fréquence cardiaque au repos (bpm)',
];

const WHOOP_SLEEP_VALUES: ValueColumn[] = [
  {
    field: 'sleepMinutes',
    names: [
      'Asleep duration (min)',
      'Schlafdauer (Min.)',
      'Duración del sueño (min)',
      'Durée du sommeil (min)',
    ],
  },
  {
    field: 'lightMin',
    names: [
      'Light sleep duration (min)',
      'Dauer des Leichtschlafs (Min.)',
      'Duración de sueño ligero (min)',
      'Durée du sommeil léger (min)',
    ],
  },
  {
    field: 'deepMin',
    names: [
      'Deep (SWS) duration (min)',
      'Dauer des Tiefschlafs (Min.)',
      'Duración de sueño profundo (SWS) (min)',
      'Durée du sommeil profond (min)',
    ],
  },
  {
    field: 'remMin',
    names: [
      'REM duration (min)',
      'Dauer des REM-Schlafs (Min.)',
      'Duración de sueño REM (min)',
      'Durée du sommeil paradoxal (min)',
    ],
  },
  {
    field: 'awakeMin',
    names: [
      'Awake duration (min)',
      'Dauer des Aufwachens (Min.)',
      'Tempo despierto/a (min)',
      "Temps d'éveil (min)",
    ],
  },
  {
    field: 'sleepScore',
    names: [
      'Sleep performance %',
      'Schlafleistung %',
      'Calificación del sueño (%)',
      'Performance Sommeil %',
    ],
  },
];

const WHOOP_CYCLES: FileFormat = {
  source: 'whoop',
  date: WAKE_ONSET,
  required: [CYCLE_START, SLEEP_ONSET, WHOOP_HRV],
  values: [
    { field: 'hrvMs', names: WHOOP_HRV },
    { field: 'restingHr', names: WHOOP_RESTING_HR },
    ...WHOOP_SLEEP_VALUES,
  ],
  // A cycle begins with its main sleep, so any other onset means that the row holds a nap's figures.
  isNap: (getCell) => getCell(SLEEP_ONSET) !== getCell(CYCLE_START),
};

const WHOOP_SLEEPS: FileFormat = {
  source: 'whoop',
  date: WAKE_ONSET,
  required: [CYCLE_START, NAP],
  values: WHOOP_SLEEP_VALUES,
  // A spreadsheet saves a boolean in its own language.
  isNap: (getCell) => !/^(false|falsch|falso|faux|no|0)$/i.test(getCell(NAP)),
};

const OURA_TRENDS: FileFormat = {
  source: 'oura',
  date: ['date'],
  required: [['Average HRV', 'Lowest Resting Heart Rate', 'Total Sleep Duration']],
  values: [
    { field: 'hrvMs', names: ['Average HRV'] },
    { field: 'restingHr', names: ['Lowest Resting Heart Rate'] },
    { field: 'sleepMinutes', names: ['Total Sleep Duration'], unit: 'seconds' },
    { field: 'deepMin', names: ['Deep Sleep Duration'], unit: 'seconds' },
    { field: 'remMin', names: ['REM Sleep Duration'], unit: 'seconds' },
    { field: 'lightMin', names: ['Light Sleep Duration'], unit: 'seconds' },
    { field: 'awakeMin', names: ['Awake Time'], unit: 'seconds' },
    { field: 'sleepScore', names: ['Sleep Score'] },
    { field: 'steps', names: ['Steps'] },
    { field: 'activeKcal', names: ['Activity Burn'] },
  ],
};

const PLAIN_SHEET: FileFormat = {
  source: 'manual',
  date: ['date'],
  required: [],
  values: [
    { field: 'hrvMs', names: ['hrv', 'hrv (ms)'] },
    {
      field: 'restingHr',
      names: [
        'resting hr',
        'resting hr (bpm)',
        'resting heart rate',
        'resting heart rate (bpm)',
        'resting pulse',
        'rhr',
      ],
    },
    { field: 'sleepMinutes', names: ['sleep minutes', 'sleep (min)'] },
    {
      field: 'sleepMinutes',
      names: ['sleep hours', 'sleep (h)', 'sleep (hrs)', 'sleep'],
      unit: 'hours',
    },
    { field: 'steps', names: ['steps'] },
  ],
};

/** Most specific first. Within one archive, an earlier format's values also win. */
export const FILE_FORMATS = [WHOOP_CYCLES, WHOOP_SLEEPS, OURA_TRENDS, PLAIN_SHEET];
