import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { createTransport } from 'nodemailer';
import { SMTPServer } from 'smtp-server';

/** A mail relay or a carrier's MMSC on 127.0.0.1, speaking SMTP over a real socket. */
export async function startSmtpPeer() {
  const peer = {
    url: '',
    /** `{ sender, recipients, source, mail }` for each accepted message. */
    messages: [],
    /** When set, the reply code to RCPT TO. */
    recipientReplyCode: null,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 1,
    onRcptTo({ address }, _session, callback) {
      const responseCode = peer.recipientReplyCode;
      callback(responseCode && Object.assign(new Error(`${address} refused`), { responseCode }));
    },
    async onData(stream, { envelope }, callback) {
      const source = await buffer(stream);
      peer.messages.push({
        sender: envelope.mailFrom.address,
        recipients: envelope.rcptTo.map(({ address }) => address),
        source: source.toString(),
        mail: await simpleParser(source),
      });
      callback();
    },
  });
  // A client that disconnects during a health check is not a test failure.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  peer.url = `smtp://127.0.0.1:${listener.address().port}`;
  return peer;
}

/** Delivers a nodemailer `message` to the SMTP listener on 127.0.0.1 at `port`. */
export function sendSmtpMessage(port, message, transportOptions = {}) {
  return createTransport({ host: '127.0.0.1', port, ...transportOptions }).sendMail(message);
}
