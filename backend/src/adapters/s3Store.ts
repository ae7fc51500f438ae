import type { Readable } from 'node:stream';

import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';

import type { S3Settings } from '../config/settings';
import type { MediaStore } from './mediaStore';

const CONNECT_TIMEOUT_MS = 5000;
const ANSWER_TIMEOUT_MS = 20_000;

// A slow phone holds a connection for its whole download, and the default allows only 50.
const AGENT = { maxSockets: Infinity };

export function createS3Store(settings: S3Settings): MediaStore {
  const Bucket = settings.S3_BUCKET;
  const client = new S3({
    endpoint: settings.S3_URL,
    region: settings.S3_REGION,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
    // Not every S3 server knows Amazon's bucket subdomains and newer checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECT_TIMEOUT_MS,
      requestTimeout: ANSWER_TIMEOUT_MS,
      throwOnRequestTimeout: true,
      httpAgent: AGENT,
      httpsAgent: AGENT,
    },
  });

  return {
    async write(Key, Body) {
      await new Upload({ client, params: { Bucket, Key, Body } }).done();
    },

    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const { Body } = await client.getObject({ Bucket, Key, Range }).catch(nameMissingKey);

      return Body as Readable;
    },

    async copy(from, Key) {
      await client.copyObject({ Bucket, Key, CopySource: `${Bucket}/${from}` });
    },

    async remove(Key) {
      await client.deleteObject({ Bucket, Key });
    },

    async list(Prefix, StartAfter) {
      const keys: string[] = [];

      for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix, StartAfter }))
        keys.push(...(page.Contents ?? []).flatMap(object => object.Key ?? []));
      return keys;
    },
  };
}

function nameMissingKey(error: unknown): never {
  throw error instanceof NoSuchKey ? Object.assign(error, { code: 'ENOENT' }) : error;
}
