import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { S3 } from '@aws-sdk/client-s3';
import request from 'supertest';

import { aFolder, eventually, freePort, startProgram } from './programs';

export async function startRedis(port?: number) {
  port ??= await freePort();
  const program = await startProgram(
    ['redis-server', '--bind', '127.0.0.1', '--port', port, '--save', ''],
    { readyWords: 'Ready to accept connections' },
  );

  return { ...program, port, url: `redis://127.0.0.1:${port}` };
}

/** A SeaweedFS with one bucket, and the settings that reach it. */
export async function startS3() {
  const credentials = { accessKeyId: 'tapri', secretAccessKey: 'a-secret-for-tests' };
  const folder = aFolder();
  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    ports[`${part}.port`] = await freePort();
    ports[`${part}.port.grpc`] = await freePort();
  }

  const flags = {
    ...ports,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    dir: folder,
    s3: true,
    's3.port.iceberg': 0,
    's3.localSocket': path.join(folder, 's3.sock'),
    'filer.localSocket': path.join(folder, 'filer.sock'),
    'master.peers': 'none',
    'master.telemetry': false,
    'volume.minFreeSpace': 0,
  };
  const program = await startProgram(
    ['weed', 'server', ...Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`)],
    {
      readyWords: 'Start Seaweed S3 API Server',
      env: {
        TMPDIR: folder,
        AWS_ACCESS_KEY_ID: credentials.accessKeyId,
        AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
      },
    },
  );

  const settings = {
    S3_URL: `http://127.0.0.1:${ports['s3.port']}`,
    S3_BUCKET: 'tapri',
    S3_REGION: 'us-east-1',
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
  const client = new S3({ endpoint: settings.S3_URL, region: settings.S3_REGION, credentials });
  await eventually(() => client.createBucket({ Bucket: settings.S3_BUCKET }));
  await eventually(() => client.putObject({ Bucket: settings.S3_BUCKET, Key: 'up', Body: 'up' }));

  return { ...program, settings };
}

/** Our Caddyfile on loopback, with a certificate from Caddy's own authority. */
export async function startCaddy(upstreams) {
  const folder = aFolder();
  const url = `https://localhost:${await freePort()}`;

  const program = await startProgram(
    ['caddy', 'run', '--config', path.join(__dirname, '../../../Caddyfile')],
    {
      readyWords: 'certificate obtained',
      env: {
        XDG_CONFIG_HOME: folder,
        XDG_DATA_HOME: folder,
        CADDY_OPTIONS: 'default_bind 127.0.0.1\nlocal_certs\nauto_https disable_redirects',
        TAPRI_DOMAIN: url,
        TAPRI_UPSTREAMS: upstreams.map(upstream => upstream.url).join(' '),
      },
    },
  );

  const ca = await readFile(path.join(folder, 'caddy/pki/authorities/local/root.crt'), 'utf8');
  await eventually(() => request(url).get('/readyz').ca(ca).expect(204));

  return { ...program, url, ca };
}
