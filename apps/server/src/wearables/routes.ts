import { SOURCE_NAMES } from '@muster/core/readiness/metric';
import type { Vendor } from '@muster/core/wearables/device-link';
import {
  beginLinkEndpoint,
  completeLinkEndpoint,
  deleteLinkEndpoint,
  deleteSourceDataEndpoint,
  getLinkStatusEndpoint,
  linkCallbackEndpoint,
  pullLinkEndpoint,
} from '@muster/core/wearables/endpoints';
import { listAppUrls } from '../lib/app-urls';
import { ApiError } from '../lib/errors';
import { createRateLimiter } from '../lib/rate-limit';
import { defineRoute, type Route } from '../lib/route';
import {
  beginAuthorization,
  completeAuthorization,
  describeExpiredAuthorization,
  findReturnUrl,
} from './authorization';
import type { WearablesContext } from './context';
import { deleteLink, deleteSourceData, getLinkStatus, pullLink } from './links';
import { VendorError } from './vendor-http';

/** Stops one athlete from using up a vendor's quota, which all athletes share. */
const VENDOR_CALL_LIMIT = { name: 'vendor_call', maxCount: 12, windowSec: 3600 };

function convertVendorError(vendor: Vendor, { code }: VendorError): ApiError {
  return code === 'invalid_grant'
    ? new ApiError('unprocessable', describeExpiredAuthorization(vendor))
    : new ApiError('unavailable', `${SOURCE_NAMES[vendor]} is not answering. Try again later.`);
}

export function createLinkRoutes(context: WearablesContext): Route[] {
  const { db, logger } = context;
  const vendorCallLimiter = createRateLimiter(db, VENDOR_CALL_LIMIT);
  const [nativeReturnUrl, webReturnUrl] = listAppUrls(context, 'device-link');

  async function callVendor<Result>(userId: string, vendor: Vendor, call: () => Promise<Result>) {
    await vendorCallLimiter.consume(`${vendor}:${userId}`);
    try {
      return await call();
    } catch (err) {
      if (!(err instanceof VendorError)) throw err;
      logger.warn({ err, vendor }, 'Vendor request failed');
      throw convertVendorError(vendor, err);
    }
  }

  return [
    defineRoute(getLinkStatusEndpoint, ({ user, params }) =>
      getLinkStatus(context, user.id, params.vendor),
    ),
    defineRoute(beginLinkEndpoint, async ({ user, params: { vendor }, body }) => {
      const returnUrl = body.platform === 'web' ? webReturnUrl : nativeReturnUrl;
      const link = { userId: user.id, vendor };
      return { authorizationUrl: await beginAuthorization(context, link, returnUrl), returnUrl };
    }),
    defineRoute(linkCallbackEndpoint, async ({ params: { vendor }, query, context: http }) => {
      const returnUrl = await findReturnUrl(db, vendor, query.state);
      if (!returnUrl) return http.text(describeExpiredAuthorization(vendor), 404);
      return http.redirect(`${returnUrl}?${new URLSearchParams(query).toString()}`);
    }),
    defineRoute(completeLinkEndpoint, ({ user, params: { vendor }, body }) =>
      callVendor(user.id, vendor, () =>
        completeAuthorization(context, { userId: user.id, vendor }, body),
      ),
    ),
    defineRoute(pullLinkEndpoint, ({ user, params: { vendor }, body }) =>
      callVendor(user.id, vendor, () => pullLink(context, user.id, vendor, body.since)),
    ),
    defineRoute(deleteLinkEndpoint, ({ user, params }) => deleteLink(db, user.id, params.vendor)),
    defineRoute(deleteSourceDataEndpoint, ({ user, params }) =>
      deleteSourceData(db, user.id, params.source),
    ),
  ];
}
