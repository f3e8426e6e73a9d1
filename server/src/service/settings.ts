import { readContact, type Contact } from '../auth/contact';
import { hasSystemFfmpeg } from '../clips/ffmpeg';
import type { Config, Environment } from '../platform/config';

type Setting = keyof Config;

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const SECRET_LENGTH = 16;

const REQUIRED: Partial<Record<Setting, string>> = {
  DATABASE_URL: 'the address of PostgreSQL',
  REDIS_URL: 'the address of Redis or Valkey',
  TRUST_PROXY: 'the addresses of the proxies in front of this node, or "none"',
  RELAY_PUBLIC_ADDRESS: 'the address at which members reach live video',
  FIRST_MODERATOR: 'the email address or phone number of the first moderator',
  OPERATOR_NAME: 'who runs this service, for the terms',
  OPERATOR_CONTACT: 'where members reach you',
};

const NEEDS: Partial<Record<Setting, Setting[]>> = {
  SMTP_URL: ['MAIL_FROM'],
  SMS_WEBHOOK_URL: ['SMS_WEBHOOK_TOKEN'],
  S3_ENDPOINT: ['S3_BUCKET'],
  S3_BUCKET: ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  TURN_URLS: ['TURN_SECRET'],
};

function* missing(isSet: (name: string) => boolean): Generator<string> {
  for (const [name, meaning] of Object.entries(REQUIRED)) {
    if (!isSet(name)) yield `${name} is missing: ${meaning}`;
  }
  for (const [name, others] of Object.entries(NEEDS)) {
    for (const other of others) {
      if (isSet(name) && !isSet(other)) {
        yield `${other} is missing: ${name} needs it`;
      }
    }
  }
  if (!isSet('SMTP_URL') && !isSet('SMS_WEBHOOK_URL')) {
    yield 'SMTP_URL or SMS_WEBHOOK_URL is missing: a way to send sign-in codes';
  }
  if (!isSet('S3_BUCKET') && !isSet('DATA_DIR')) {
    yield 'S3_BUCKET or DATA_DIR is missing: a place for clips that every node shares';
  }
}

function* unsafe(config: Config): Generator<string> {
  if (config.DATABASE_URL === 'memory:') {
    yield 'DATABASE_URL must be PostgreSQL: the embedded database can lose data';
  }
  if (!config.RATE_LIMITS) yield 'RATE_LIMITS cannot be off in production';
  if (config.PAIRING_SECRET) yield 'PAIRING_SECRET is for local mode only';
  const webhook = config.SMS_WEBHOOK_URL && new URL(config.SMS_WEBHOOK_URL);
  if (
    webhook &&
    webhook.protocol === 'http:' &&
    !LOOPBACK.test(webhook.hostname)
  ) {
    yield 'SMS_WEBHOOK_URL must be https: it carries sign-in codes';
  }
  for (const name of ['SMS_WEBHOOK_TOKEN', 'TURN_SECRET'] as const) {
    if ((config[name]?.length ?? SECRET_LENGTH) < SECRET_LENGTH) {
      yield `${name} must have at least ${SECRET_LENGTH} characters`;
    }
  }
}

function* unreachableModerator(config: Config): Generator<string> {
  if (!config.FIRST_MODERATOR) return;
  let contact: Contact;
  try {
    contact = readContact(config.FIRST_MODERATOR);
  } catch {
    yield 'FIRST_MODERATOR must be an email address, or a phone number that starts with +';
    return;
  }
  const sender = contact.kind === 'email' ? 'SMTP_URL' : 'SMS_WEBHOOK_URL';
  if (!config.local && !config[sender])
    yield `FIRST_MODERATOR cannot sign in without ${sender}`;
}

/** Everything that stands in the way of a start, so that one run names it all. */
export function settingsProblems(config: Config, env: Environment): string[] {
  if (config.local) return [...unreachableModerator(config)];
  const problems = [
    // The defaults suit local mode, so they do not count as set.
    ...missing(name => Boolean(env[name]?.trim())),
    ...unsafe(config),
    ...unreachableModerator(config),
  ];
  if (!hasSystemFfmpeg(env.PATH)) {
    problems.push('PATH must lead to ffmpeg and ffprobe');
  }
  return problems;
}
