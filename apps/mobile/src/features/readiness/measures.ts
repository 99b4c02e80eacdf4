/** How each field that is compared with a baseline is named, and where a report holds it. */
export const BASELINE_MEASURES = {
  hrvMs: { label: 'HRV', unit: 'ms', factor: 'hrv', evidenceKey: 'hrv' },
  restingHr: { label: 'Resting HR', unit: 'bpm', factor: 'rhr', evidenceKey: 'restingHr' },
} as const;
