import { readSettings } from '../src/config/settings';
import { whatIsSwitchedOff } from '../src/config/switchedOff';

const COMPLETE = {
  DATABASE_URL: 'postgres://tapri@localhost/tapri',
  MEDIA_DIR: '/var/lib/tapri',
  CODE_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Tapri <hello@example.com>',
  SMS_GATEWAY_URL: 'https://sms.example.com/send',
  SMS_GATEWAY_TOKEN: 'key',
};

test('the server listens only on loopback unless told otherwise', () => {
  expect(readSettings(COMPLETE).HOST).toBe('127.0.0.1');
});

test.each(Object.keys(COMPLETE))('a missing %s is named', setting => {
  expect(() => readSettings({})).toThrow(`${setting}: is missing`);
});

test('an SMS gateway without TLS is refused', () => {
  const settings = { ...COMPLETE, SMS_GATEWAY_URL: 'http://sms.example.com' };

  expect(() => readSettings(settings)).toThrow('SMS_GATEWAY_URL: must use https');
});

test.each([undefined, ''])('a weather source set to %p is no source', OPEN_METEO_URL => {
  expect(readSettings({ ...COMPLETE, OPEN_METEO_URL }).OPEN_METEO_URL).toBeUndefined();
});

test.each([
  ['DATABASE_URL', 'postgres://tapri@db.example.com/tapri'],
  ['DATABASE_URL', 'postgres://tapri@db.example.com/tapri?sslmode=disable'],
  ['REDIS_URL', 'redis://cache.example.com'],
  ['S3_URL', 'http://files.example.com'],
])('%s=%s is refused for lack of TLS', (setting, url) => {
  expect(() => readSettings({ ...COMPLETE, [setting]: url })).toThrow(`${setting}: must`);
});

test.each([
  'postgres://tapri@db.example.com/tapri?sslmode=verify-full',
  'postgres:///tapri?host=/var/run/postgresql',
])('the database %s is accepted', DATABASE_URL => {
  expect(readSettings({ ...COMPLETE, DATABASE_URL })).toMatchObject({ DATABASE_URL });
});

test('half an S3 setup is named, not passed over for the folder', () => {
  expect(() => readSettings({ ...COMPLETE, S3_BUCKET: 'tapri' })).toThrow('S3_URL: is missing');
});

test.each([
  ['SMS_COUNTRIES', 'India'],
  ['SMS_DAILY_BUDGET', '-1'],
  ['SMS_TEXT', 'Your code is {#var#}'],
  ['SMS_GATEWAY_HEADER', 'authkey'],
  ['SMS_GATEWAY_BODY', 'to={to}&text={text}'],
  ['SMS_GATEWAY_BODY', '{"to":"{to}"}'],
  ['SUPPORT_EMAIL', 'help'],
  ['PLAY_STORE_URL', 'javascript:alert(1)'],
])('%s=%s is named as wrong', (setting, value) => {
  expect(() => readSettings({ ...COMPLETE, [setting]: value })).toThrow(`${setting}: `);
});

test('what is switched off is named with its cost, and what is set is not', () => {
  const gaps = whatIsSwitchedOff(readSettings({ ...COMPLETE, OPERATOR_NAME: 'Chai Labs' }));

  expect(gaps).toContainEqual({ setting: 'TURN_URLS', cost: expect.stringContaining('calls') });
  expect(gaps.map(gap => gap.setting)).not.toContain('OPERATOR_NAME');
});
