import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { httpUrlSchema } from '../../lib/environment';

/** The text of the `.p8` file. Line breaks may be written as `\n`. */
const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('must be a private key in PEM format');
    return z.NEVER;
  }
});

export const appleSettingsSchema = z.object({
  /** The Services ID, not the app's bundle id. */
  APPLE_CLIENT_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: privateKeySchema,
  APPLE_ISSUER_URL: httpUrlSchema.default('https://appleid.apple.com'),
});

export type AppleSettings = z.infer<typeof appleSettingsSchema>;
