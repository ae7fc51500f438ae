import request from 'supertest';

import { operatorSchema, readSettings } from '../src/config/settings';
import { server, withServer } from './support/server';

const [UPLOAD_KEY, PLAY_KEY] = ['AB', '0C'].map(byte => Array(32).fill(byte).join(':'));

withServer({
  operator: operatorSchema.parse({
    ANDROID_CERT_FINGERPRINTS: ` ${UPLOAD_KEY.toLowerCase()}, ${PLAY_KEY}`,
    APPLE_TEAM_ID: 'ABCDE12345',
  }),
});

test("Android is given each of the app's certificates", async () => {
  const { body } = await request(server.url).get('/.well-known/assetlinks.json');

  expect(body).toMatchObject([
    { target: { package_name: 'app.tapri', sha256_cert_fingerprints: [UPLOAD_KEY, PLAY_KEY] } },
  ]);
});

test('iOS is given the app and both kinds of invite', async () => {
  const { body } = await request(server.url).get('/.well-known/apple-app-site-association');

  expect(body.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.app.tapri'], components: [{ '/': '/invite/*' }, { '/': '/join/*' }] },
  ]);
});

test('a SHA-1 fingerprint is named as wrong at start-up', () => {
  expect(() => readSettings({ ANDROID_CERT_FINGERPRINTS: UPLOAD_KEY.slice(0, 59) })).toThrow(
    'must be SHA-256 fingerprints',
  );
});
