import { z } from 'zod';
import { httpUrlSchema, parseEnvironment } from './environment';
import type { Dependencies } from './module';

const webAppSettingsSchema = z.object({
  /** Needed only when the web app is not the one that this server hosts under `/app`. */
  WEB_APP_URL: httpUrlSchema.optional(),
});

/** The phone and web URLs of an app route, which are the only ones a relay may redirect to. */
export function listAppUrls(
  { environment, settings }: Dependencies,
  path: string,
): [phoneUrl: string, webUrl: string] {
  const { WEB_APP_URL = `${settings.PUBLIC_URL}/app` } = parseEnvironment(
    webAppSettingsSchema,
    environment,
  );
  return [`muster://${path}`, `${WEB_APP_URL}/${path}`];
}
