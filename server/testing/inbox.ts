import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const SMS_TOKEN = 'the-webhooks-own-secret';

/** A mail server and an SMS webhook on loopback, which keep what they are sent. */
export async function startInbox() {
  const received = [];
  const mail = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _, done) =>
      done(
        address.startsWith('bounce')
          ? new Error(`<${address}>: no such mailbox`)
          : undefined
      ),
    async onData(stream, { envelope }, done) {
      const [{ address: to }] = envelope.rcptTo;
      received.push({ to, text: await text(stream) });
      done();
    },
  });
  const sms = createServer(async (request, response) => {
    const allowed = request.headers.authorization === `Bearer ${SMS_TOKEN}`;
    if (allowed) received.push(await json(request));
    response.writeHead(allowed ? 204 : 401).end();
  });
  const listeners = [mail, sms].map(each => each.listen(0, '127.0.0.1'));
  await Promise.all(listeners.map(each => once(each, 'listening')));
  const [mailPort, smsPort] = listeners.map(each => each.address().port);
  const lastTo = to => received.findLast(note => note.to === to)?.text;
  return {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${mailPort}`,
      MAIL_FROM: 'codes@example.com',
      SMS_WEBHOOK_URL: `http://127.0.0.1:${smsPort}/sms`,
      SMS_WEBHOOK_TOKEN: SMS_TOKEN,
    },
    lastTo,
    codeFor: to => /(\d{6}) is your/.exec(lastTo(to))[1],
    stop() {
      mail.close();
      sms.close();
    },
  };
}
