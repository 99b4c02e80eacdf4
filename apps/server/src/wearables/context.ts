import { SOURCE_NAMES } from '@muster/core/readiness/metric';
import type { Vendor } from '@muster/core/wearables/device-link';
import { ApiError } from '../lib/errors';
import type { Dependencies } from '../lib/module';
import type { Connector } from './connector';

export interface WearablesContext extends Dependencies {
  /** Only the vendors whose settings are present. */
  connectors: Connector[];
  tokenKey: Uint8Array;
}

export function findConnector({ connectors }: WearablesContext, vendor: Vendor) {
  return connectors.find((connector) => connector.vendor === vendor);
}

export function getConnector(context: WearablesContext, vendor: Vendor): Connector {
  const connector = findConnector(context, vendor);
  if (connector) return connector;
  throw new ApiError('not_found', `${SOURCE_NAMES[vendor]} is not set up on this server.`);
}
