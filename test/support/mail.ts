import { once } from 'node:events';
import type { TestServer } from './server';

const MAIL_TIMEOUT_MS = 20_000;

/** Waits for the next unread mail to `email`, removes it from the catcher and returns its code. */
export async function takeMailedCode(server: TestServer, email: string): Promise<string> {
  const { mails, events } = server.accountStandIns.mailCatcher;
  const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
  const isForRecipient = (mail) => mail.to === email;
  while (!mails.some(isForRecipient)) await once(events, 'mail', { signal });

  const [mail] = mails.splice(mails.findIndex(isForRecipient), 1);
  return mail.text.match(/^\d+$/m)[0];
}
