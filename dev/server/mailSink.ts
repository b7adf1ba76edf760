import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../apps/server/src/mail/mailer';

export interface MailSink {
  url: string;
  port: number;
  close(): Promise<void>;
}

async function parseMail(stream: Readable): Promise<Mail> {
  const { to = [], subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  return { to: to.map(({ address }) => address).join(', '), subject, text: text.trim() };
}

/** Starts an SMTP server on a free loopback port, which passes each mail to `onMail` and delivers none. */
export async function startMailSink(onMail: (mail: Mail) => void): Promise<MailSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      parseMail(stream)
        .then(onMail)
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`Mail sink: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const { port } = listener.address() as AddressInfo;
  return { url: `smtp://127.0.0.1:${port}`, port, close: () => new Promise((resolve) => smtpServer.close(resolve)) };
}
