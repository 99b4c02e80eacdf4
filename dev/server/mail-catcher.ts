import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

interface CaughtMail {
  to: string;
  subject: string;
  text: string;
}

/** An SMTP server on loopback that keeps every mail and delivers none. */
export async function startMailCatcher() {
  const mails: CaughtMail[] = [];
  const events = new EventEmitter<{ mail: [CaughtMail] }>();

  async function receiveMail(stream: Readable, to: string) {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    const mail = { to, subject, text };
    mails.push(mail);
    events.emit('mail', mail);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      receiveMail(stream, to).then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    events,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
