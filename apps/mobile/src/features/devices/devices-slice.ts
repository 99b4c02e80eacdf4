import {
  deviceLinkSchema,
  linkableSourceSchema,
  type DeviceLink,
  type LinkableSource,
} from '@muster/core/wearables/device-link';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { defineSlice } from '../../store/slice-definition';

type BySource<Value> = Partial<Record<LinkableSource, Value>>;
type SourceAction<Fields> = PayloadAction<{ source: LinkableSource } & Fields>;

interface DevicesState {
  /** A permission belongs to the whole phone, so a store is read only for the user who linked it. */
  phoneLinks: BySource<DeviceLink>;
  isUnavailable: BySource<boolean>;
  isSyncing: BySource<boolean>;
}

declare module '../../store/types' {
  interface RootState {
    devices: DevicesState;
  }
}

const initialState: DevicesState = { phoneLinks: {}, isUnavailable: {}, isSyncing: {} };

const devicesSlice = createSlice({
  name: 'devices',
  initialState,
  reducers: {
    phoneLinkAdded(state, { payload }: SourceAction<Pick<DeviceLink, 'status'>>) {
      state.phoneLinks[payload.source] = { ...payload, lastSyncAt: null };
    },
    /** Does nothing if the link has been removed. */
    phoneLinkUpdated(state, { payload }: SourceAction<Partial<DeviceLink>>) {
      const link = state.phoneLinks[payload.source];
      if (link) Object.assign(link, payload);
    },
    phoneLinkRemoved(state, { payload }: PayloadAction<LinkableSource>) {
      delete state.phoneLinks[payload];
    },
    availabilityChecked(state, { payload }: SourceAction<{ isUnavailable: boolean }>) {
      state.isUnavailable[payload.source] = payload.isUnavailable;
    },
    syncingChanged(state, { payload }: SourceAction<{ isSyncing: boolean }>) {
      state.isSyncing[payload.source] = payload.isSyncing;
    },
  },
  selectors: {
    selectPhoneLinks: (state) => state.phoneLinks,
    selectIsUnavailable: (state, source: LinkableSource) => state.isUnavailable[source] ?? false,
    selectIsSyncing: (state, source: LinkableSource) => state.isSyncing[source] ?? false,
  },
});

export const {
  phoneLinkAdded,
  phoneLinkUpdated,
  phoneLinkRemoved,
  availabilityChecked,
  syncingChanged,
} = devicesSlice.actions;
export const { selectPhoneLinks, selectIsUnavailable, selectIsSyncing } = devicesSlice.selectors;

export const devicesSliceDefinition = defineSlice(devicesSlice, {
  retention: 'durable',
  schema: z.object({ phoneLinks: z.partialRecord(linkableSourceSchema, deviceLinkSchema) }),
});
