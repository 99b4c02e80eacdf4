import type { Reducer } from '@reduxjs/toolkit';
import type { MigrationManifest } from 'redux-persist';
import type { z } from 'zod';

/**
 * - `durable`: exists only on this phone. It survives sign-out, and a failed read stops the launch.
 * - `session`: removed at sign-out, and reset if it cannot be read.
 * - `cache`: as `session`, but kept when a sign-in expires, and evicted when the disk is full.
 */
export type Retention = 'durable' | 'session' | 'cache';

export interface Persistence<State> {
  retention: Retention;
  /** Parses the stored state. Only the keys of this schema are stored. */
  schema: z.ZodObject & z.ZodType<Partial<State>>;
  /** Raise it with each change of the stored shape. Defaults to 1. */
  version?: number;
  migrations?: MigrationManifest;
}

export interface SliceDefinition {
  name: string;
  reducer: Reducer;
  persistence?: Persistence<object>;
}

/** Without `persistence`, the slice is kept in memory only. */
export function defineSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  persistence?: Persistence<NoInfer<State>>,
): SliceDefinition {
  return { name: slice.name, reducer: slice.reducer, persistence };
}
