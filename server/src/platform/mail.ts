import { createTransport } from 'nodemailer';
import type { Config } from './config';

const TIMEOUT_MS = 10_000;

export interface Note {
  to: string;
  subject: string;
  text: string;
}

export type Send = (note: Note) => Promise<void>;

export function mailSender({ SMTP_URL, MAIL_FROM }: Config): Send | undefined {
  if (!SMTP_URL) return undefined;
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async ({ to, subject, text }) => {
    const recipient = { name: '', address: to };
    await transport.sendMail({ from: MAIL_FROM, to: recipient, subject, text });
  };
}

/** Posts `{ to, text }` to the operator's own webhook. */
export function smsSender(config: Config): Send | undefined {
  const { SMS_WEBHOOK_URL: url, SMS_WEBHOOK_TOKEN: token } = config;
  if (!url) return undefined;
  return async ({ to, text }) => {
    const answer = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify({ to, text }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await answer.body?.cancel();
    if (!answer.ok) throw new Error(`The SMS webhook said ${answer.status}`);
  };
}
