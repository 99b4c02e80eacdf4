import { z } from 'zod';
import { instantSchema } from '../lib/schemas';
import { sourceSchema } from '../readiness/metric';

export const vendorSchema = sourceSchema.extract(['whoop', 'garmin']);
export type Vendor = z.infer<typeof vendorSchema>;

/** A link to a vendor's cloud. Only the server writes it; disconnecting deletes it. */
export const deviceLinkSchema = z.object({
  source: vendorSchema,
  status: z.enum(['connected', 'revoked', 'error', 'denied']),
  lastSyncAt: instantSchema.nullable(),
});
export type DeviceLink = z.infer<typeof deviceLinkSchema>;
