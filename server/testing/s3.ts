import { randomUUID } from 'node:crypto';
import {
  CreateBucketCommand,
  DeleteObjectCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import getPort from 'get-port';
import which from 'which';
import { startDaemon } from './daemon';

const program = which.sync('weed', { nothrow: true });

export const hasS3 = program !== null;

/** Starts a throw-away SeaweedFS on loopback. `env` holds the server's S3 settings. */
export async function startS3() {
  const flags = {
    dir: '.',
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.resumeState': false,
    'master.volumeSizeLimitMB': 256,
    'volume.max': 30,
    'volume.minFreeSpace': '100MiB',
    s3: true,
    's3.port.iceberg': 0,
    's3.localSocket': 's3.sock',
    'filer.localSocket': 'filer.sock',
  };
  for (const part of ['master', 'volume', 'filer', 's3']) {
    flags[`${part}.port`] = await getPort();
    flags[`${part}.port.grpc`] = await getPort();
  }
  const credentials = { accessKeyId: 'test', secretAccessKey: randomUUID() };
  const endpoint = `http://127.0.0.1:${flags['s3.port']}`;
  const client = new S3Client({
    endpoint,
    credentials,
    region: 'us-east-1',
    forcePathStyle: true,
    maxAttempts: 1,
  });
  const Bucket = 'clips';
  const probe = { Bucket, Key: 'probe' };
  const store = await startDaemon({
    program,
    args: [
      'server',
      ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`),
    ],
    env: {
      AWS_ACCESS_KEY_ID: credentials.accessKeyId,
      AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    async isReady() {
      await client.send(new CreateBucketCommand({ Bucket })).catch(() => null);
      await client.send(new PutObjectCommand({ ...probe, Body: 'ready' }));
      return client.send(new DeleteObjectCommand(probe));
    },
  });
  const env = {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: Bucket,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
  return Object.assign(store, { env, client });
}
