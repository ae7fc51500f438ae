import { createS3Store } from '../../src/adapters/s3Store';
import { aMember } from '../support/builders';
import { httpWith } from '../support/clients';
import { download, upload } from '../support/files';
import { testMediaStore } from '../support/mediaStoreSuite';
import { cluster, withCluster } from './support/cluster';
import { startS3 } from './support/services';

let s3;

withCluster(async () => {
  s3 = await startS3();
  return { ...s3.settings, MEDIA_DIR: '' };
});

testMediaStore(() => createS3Store(s3.settings));

test('a file uploaded to one process is served by the other', async () => {
  const asha = await aMember();
  const { url } = await upload(asha, Buffer.from('notes'));

  const { body } = await download({ http: httpWith(asha.token, cluster.processes[1]) }, url);

  expect(String(body)).toBe('notes');
});

test('the bucket gives a file to nobody without its key', async () => {
  const { id } = await upload(await aMember(), Buffer.from('notes'));

  expect((await fetch(`${s3.settings.S3_URL}/${s3.settings.S3_BUCKET}/${id}`)).status).toBe(403);
});

describe('once the store has gone', () => {
  beforeAll(() => s3.stop());

  test('an upload fails clearly', async () => {
    const { error } = await upload(await aMember(), Buffer.from('notes'));

    expect(error.code).toBe('storage_unavailable');
  });
});
