import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import type { S3 } from '@aws-sdk/client-s3';
import type { Config } from './config';
import type { FileStore } from './fileStore';

// Each viewer's stream holds a socket; the default of 50 would queue the rest.
const AGENT = { keepAlive: true, maxSockets: Infinity };

// Failures are thrown. With no logger the SDK also prints them to the console.
const QUIET = { debug() {}, info() {}, warn() {}, error() {} };

async function connect(config: Config): Promise<S3> {
  // The SDK is slow to load, so only those who use it wait for it.
  const sdk = await import('@aws-sdk/client-s3');
  const accessKeyId = config.S3_ACCESS_KEY_ID;
  const secretAccessKey = config.S3_SECRET_ACCESS_KEY;
  return new sdk.S3({
    logger: QUIET,
    region: config.S3_REGION,
    endpoint: config.S3_ENDPOINT,
    forcePathStyle: config.S3_ENDPOINT !== undefined,
    credentials: {
      accessKeyId: accessKeyId ?? '',
      secretAccessKey: secretAccessKey ?? '',
    },
    // Not every S3-compatible store knows the newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 3000,
      socketTimeout: 15_000,
      httpAgent: AGENT,
      httpsAgent: AGENT,
    },
  });
}

export function s3Files(config: Config, Bucket: string): FileStore {
  const client = connect(config);
  return {
    async put(Key, path) {
      const s3 = await client;
      const { size: ContentLength } = await stat(path);
      const Body = createReadStream(path);
      await s3
        .putObject({ Bucket, Key, Body, ContentLength })
        .finally(() => Body.destroy());
    },
    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      try {
        const { Body } = await (await client).getObject({ Bucket, Key, Range });
        return Body as Readable;
      } catch (error) {
        if (error instanceof Error && error.name === 'NoSuchKey') return null;
        throw error;
      }
    },
    async remove(Key) {
      await (await client).deleteObject({ Bucket, Key });
    },
    close: () => void client.then(s3 => s3.destroy()),
  };
}
