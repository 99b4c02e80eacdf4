import type { Sample } from './measures';

export interface Limits {
  min?: number;
  max?: number;
}

export interface Rule extends Limits {
  /** `always` must hold for both sides on every frame; `once` for one side on one frame. */
  scope: 'always' | 'once';
  /** Returns null where the rule does not apply. */
  measure: (sample: Sample) => number | null;
}

export function requireAlways(limits: Limits, measure: Rule['measure']): Rule {
  return { scope: 'always', measure, ...limits };
}

export function requireOnce(limits: Limits, measure: Rule['measure']): Rule {
  return { scope: 'once', measure, ...limits };
}
