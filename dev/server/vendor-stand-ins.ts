import { startGarminStandIn } from './vendors/garmin-stand-in';
import { startWhoopStandIn } from './vendors/whoop-stand-in';

/** Starts a WHOOP and a Garmin server. `environment` points the real connectors at them. */
export async function startVendorStandIns(publicUrl: string) {
  const whoop = await startWhoopStandIn(publicUrl);
  const garmin = await startGarminStandIn(publicUrl);
  return {
    whoop,
    garmin,
    environment: { ...whoop.environment, ...garmin.environment },
    stop: () => Promise.all([whoop.stop(), garmin.stop()]),
  };
}
