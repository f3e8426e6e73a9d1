import { describe, expect, it } from 'vitest';
import { readConfig } from '../../platform/config';
import { settingsProblems } from '../settings';

const GOOD = {
  NODE_ENV: 'production',
  DATABASE_URL: 'postgres://db.example/app',
  REDIS_URL: 'redis://redis.example',
  TRUST_PROXY: '127.0.0.1, 192.0.2.0/24',
  RELAY_PUBLIC_ADDRESS: '192.0.2.7',
  FIRST_MODERATOR: ' Mod@Example.com ',
  OPERATOR_NAME: 'Example',
  OPERATOR_CONTACT: 'help@example.com',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'codes@example.com',
  DATA_DIR: '/srv/clips',
};

/** The setting that each problem starts with. ffmpeg is the machine's affair. */
const named = env =>
  settingsProblems(readConfig(env), env)
    .map(problem => problem.split(' ')[0])
    .filter(name => name !== 'PATH');

describe('production settings', () => {
  it('accepts a whole set, and has no sample members', () => {
    expect(named(GOOD)).toEqual([]);
    expect(readConfig({ ...GOOD, SAMPLE_MEMBERS: '1' })).toMatchObject({
      SAMPLE_MEMBERS: false,
      TRUST_PROXY: ['127.0.0.1', '192.0.2.0/24'],
    });
  });

  it('names everything that is missing at once', () => {
    expect(named({ NODE_ENV: 'production', REDIS_URL: ' ' }).sort()).toEqual([
      'DATABASE_URL',
      'FIRST_MODERATOR',
      'OPERATOR_CONTACT',
      'OPERATOR_NAME',
      'REDIS_URL',
      'RELAY_PUBLIC_ADDRESS',
      'S3_BUCKET',
      'SMTP_URL',
      'TRUST_PROXY',
    ]);
  });

  const token = 'long-enough-to-be-secret';
  it.each([
    ['DATABASE_URL', { DATABASE_URL: 'memory:' }],
    ['RATE_LIMITS', { RATE_LIMITS: '0' }],
    ['PAIRING_SECRET', { PAIRING_SECRET: token }],
    ['MAIL_FROM', { MAIL_FROM: '' }],
    ['FIRST_MODERATOR', { FIRST_MODERATOR: 'the boss' }],
    ['FIRST_MODERATOR', { FIRST_MODERATOR: '+14155550132' }],
    ['S3_SECRET_ACCESS_KEY', { S3_BUCKET: 'clips', S3_ACCESS_KEY_ID: 'id' }],
    ['SMS_WEBHOOK_TOKEN', { SMS_WEBHOOK_URL: 'https://sms.example' }],
    [
      'SMS_WEBHOOK_URL',
      { SMS_WEBHOOK_URL: 'http://sms.example', SMS_WEBHOOK_TOKEN: token },
    ],
    ['TURN_SECRET', { TURN_URLS: 'turn:turn.example', TURN_SECRET: 'short' }],
  ])('refuses %s in %j', (name, change) => {
    expect(named({ ...GOOD, ...change })).toEqual([name]);
  });

  it('wants ffmpeg', () => {
    const env = { ...GOOD, PATH: '/nowhere' };
    expect(settingsProblems(readConfig(env), env)).toEqual([
      'PATH must lead to ffmpeg and ffprobe',
    ]);
  });
});

it("checks only the first moderator's spelling in local mode", () => {
  expect(named({ FIRST_MODERATOR: '+14155550132' })).toEqual([]);
  expect(named({ FIRST_MODERATOR: 'the boss' })).toEqual(['FIRST_MODERATOR']);
});

describe('any setting', () => {
  it.each([
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['RATE_LIMITS', 'maybe'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '0.0.0.0/0'],
    ['REDIS_URL', 'localhost:6379'],
    ['RELAY_PUBLIC_ADDRESS', 'https://video.example'],
    ['RELAY_PUBLIC_ADDRESS', '192.0.2.7:40000'],
    ['TURN_URLS', 'relay.example:3478'],
    ['TURN_URLS', 'turn:a.example, turns://b.example'],
    ['DATABASE_URL', 'mysql://app:hunter2@db.example'],
  ])('%s=%s is refused by name, with its value unquoted', (name, value) => {
    expect(() => readConfig({ [name]: value })).toThrow(`${name} must`);
    expect(() => readConfig({ [name]: value })).not.toThrow(value);
  });
});
