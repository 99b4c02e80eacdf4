import { z } from 'zod';
import { httpUrlSchema } from './environment';

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

export const settingsSchema = databaseSettingsSchema.extend({
  PUBLIC_URL: httpUrlSchema,
  APP_SECRET: z.string().min(32, 'must have 32 characters or more'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(4000),
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  TRUSTED_PROXY_COUNT: z.coerce.number('must be a whole number').int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;
