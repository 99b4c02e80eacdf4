import type { Context } from 'hono';
import type { Dependencies } from '../lib/module';
import { createRateLimiter } from '../lib/rate-limit';
import { getClientAddress } from './client-address';

const QUARTER_HOUR_SEC = 900;
const HOUR_SEC = 3600;

/** Leaves room for a unit of 200 behind one IP address to sign up and mistype a few passwords. */
const IP_ADDRESS_LIMIT = { name: 'auth_ip_address', maxCount: 1000, windowSec: QUARTER_HOUR_SEC };
const PASSWORD_LIMIT = { name: 'auth_password', maxCount: 10, windowSec: QUARTER_HOUR_SEC };
const CODE_REQUEST_LIMIT = { name: 'auth_code_request', maxCount: 5, windowSec: HOUR_SEC };
const EXPORT_LIMIT = { name: 'account_export', maxCount: 20, windowSec: HOUR_SEC };

/** Limiters keyed by e-mail address count unknown addresses too, so they reveal no account. */
export function createAccountLimiters({ db, settings }: Dependencies) {
  const ipAddressLimiter = createRateLimiter(db, IP_ADDRESS_LIMIT);
  return {
    ipAddress: {
      consume: (context: Context) =>
        ipAddressLimiter.consume(getClientAddress(context, settings.TRUSTED_PROXY_COUNT)),
    },
    passwordAttempts: createRateLimiter(db, PASSWORD_LIMIT),
    codeRequests: createRateLimiter(db, CODE_REQUEST_LIMIT),
    exports: createRateLimiter(db, EXPORT_LIMIT),
  };
}

export type AccountLimiters = ReturnType<typeof createAccountLimiters>;
