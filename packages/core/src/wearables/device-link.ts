import { z } from 'zod';
import { instantSchema } from '../lib/schemas';
import { sourceSchema, type Source } from '../readiness/metric';

/** The sources that the server reads from a vendor's cloud. */
export const vendorSchema = sourceSchema.extract(['whoop', 'garmin']);
export type Vendor = z.infer<typeof vendorSchema>;

/** The vendors, and the phones' own health stores. */
export const linkableSourceSchema = sourceSchema.exclude(['oura', 'manual']);
export type LinkableSource = z.infer<typeof linkableSourceSchema>;

export function isVendor(source: Source): source is Vendor {
  return source in vendorSchema.enum;
}

/**
 * A link to a vendor is written only by the server, and a link to a health store exists only on
 * the phone that made it. Disconnecting deletes either.
 */
export const deviceLinkSchema = z.object({
  source: linkableSourceSchema,
  status: z.enum(['connected', 'revoked', 'error', 'denied']),
  lastSyncAt: instantSchema.nullable(),
});
export type DeviceLink = z.infer<typeof deviceLinkSchema>;
export type LinkStatus = DeviceLink['status'];
export type BrokenLinkStatus = Exclude<LinkStatus, 'connected'>;
