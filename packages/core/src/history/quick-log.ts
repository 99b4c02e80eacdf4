import type { z } from 'zod';
import {
  logContentSchema,
  logKindSchema,
  setValuesSchema,
  type LogContent,
  type LogKind,
} from '../training/log';
import { LOG_KIND_LABELS } from './log-format';

export const quickLogSchema = logContentSchema
  .pick({ date: true, durationMin: true, sessionRpe: true })
  .extend({
    kind: logKindSchema,
    outing: setValuesSchema.pick({ distanceM: true, gainM: true, packKg: true, averageHr: true }),
  });
export type QuickLog = z.infer<typeof quickLogSchema>;

/** Each of these kinds is also the id of a movement. */
export function isOutingKind(kind: LogKind): boolean {
  return kind === 'run' || kind === 'ruck' || kind === 'hike';
}

/** An outing gets one endurance set, so that it counts toward the endurance totals. */
export function buildQuickLogContent({ outing, ...fields }: QuickLog): LogContent {
  const { kind, durationMin } = fields;
  const outingSet = {
    ...outing,
    movementId: kind,
    movementName: LOG_KIND_LABELS[kind],
    isEndurance: true,
    durationSec: durationMin * 60,
  };
  return { ...fields, adjustment: 'none', sets: isOutingKind(kind) ? [outingSet] : [] };
}
