import { z } from 'zod';

const Switch = z.stringbool({ error: 'must be 1 or 0' });

function whole(least: number, most: number): z.ZodCoercedNumber {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number({ error }).int().min(least).max(most);
}

function address(...schemes: string[]): z.ZodURL {
  const error = `must be an address that starts with ${schemes.join(':// or ')}://`;
  return z.url({ protocol: new RegExp(`^(${schemes.join('|')})$`), error });
}

const Secret = z.string().min(16, 'must have at least 16 characters');
const Port = whole(0, 65535);
const Network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const Proxies = z
  .string()
  .transform(text => (text === 'none' ? [] : text.split(/\s*,\s*/)))
  .refine(
    list =>
      list.every(
        one => z.safeParse(Network, one).success && !one.endsWith('/0')
      ),
    'must be "none", or the addresses or ranges of your proxies (not /0)'
  );

const PublicAddress = z.union([z.ipv4(), z.ipv6(), z.hostname()], {
  error: 'must be an IP address or a host name, with no scheme or port',
});

/** WebRTC refuses to connect at all if one of them has another form (RFC 7065). */
const TurnUrls = z
  .string()
  .transform(text => text.split(/[\s,]+/).filter(Boolean))
  .refine(
    list =>
      list.every(one => /^turns?:[^/?@]+(\?transport=(udp|tcp))?$/.test(one)),
    'must be addresses such as turn:turn.example.com:3478?transport=tcp'
  );

const Settings = z.object({
  NODE_ENV: z.string().optional(),
  PORT: Port.default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: Proxies.optional(),
  DATA_DIR: z.string().default('.data'),
  /** `memory:` is the embedded database with nothing written to disk. */
  DATABASE_URL: z
    .string()
    .regex(
      /^(memory:$|postgres(ql)?:\/\/)/,
      'must be an address that starts with postgres://'
    )
    .optional(),
  DATABASE_CONNECTIONS: whole(2, 500).default(20),
  REDIS_URL: address('redis', 'rediss').optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: address('https', 'http').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  SMTP_URL: address('smtps', 'smtp').optional(),
  MAIL_FROM: z.string().default('Live Video Meeting <no-reply@localhost>'),
  SMS_WEBHOOK_URL: address('https', 'http').optional(),
  SMS_WEBHOOK_TOKEN: z.string().optional(),
  OPERATOR_NAME: z.string().default('the operator of this server'),
  OPERATOR_CONTACT: z.string().default('operator@localhost'),
  /** Whoever signs in with this contact moderates, while no one else does. */
  FIRST_MODERATOR: z.string().optional(),
  PAIRING_SECRET: Secret.optional(),
  SAMPLE_MEMBERS: Switch.optional(),
  RATE_LIMITS: Switch.default(true),
  /** Off leaves jobs to other nodes. */
  RUN_JOBS: Switch.default(true),
  RELAY_PROCESSES: whole(1, 64).default(1),
  /** The first relay's UDP port; each further one takes the next. 0 picks any. */
  RELAY_PORT: Port.default(0),
  RELAY_PUBLIC_ADDRESS: PublicAddress.optional(),
  TURN_URLS: TurnUrls.optional(),
  TURN_SECRET: z.string().optional(),
  METRICS_PORT: Port.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
});

export type Environment = Record<string, string | undefined>;

export type Config = z.infer<typeof Settings> & {
  local: boolean;
  SAMPLE_MEMBERS: boolean;
};

export function settingsError(problems: string[]): Error {
  const lines = [...new Set(problems)].map(problem => `\n  ${problem}`);
  return new Error(`These settings need attention:${lines.join('')}`);
}

/** Names the setting and not its value, which may hold a password. */
export function unusable(
  setting: keyof Config | `${keyof Config} and ${keyof Config}`,
  cause: unknown
): Error {
  const { message, code } = cause as NodeJS.ErrnoException;
  return new Error(`${setting} cannot be used: ${message || code}`, { cause });
}

export function readConfig(env: Environment): Config {
  const given = Object.entries(env)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data, error } = Settings.safeParse(Object.fromEntries(given));
  if (error) {
    throw settingsError(
      error.issues.map(({ path, message }) => `${path.join('.')} ${message}`)
    );
  }
  const local = data.NODE_ENV !== 'production';
  return {
    ...data,
    local,
    SAMPLE_MEMBERS: local && data.SAMPLE_MEMBERS !== false,
  };
}
