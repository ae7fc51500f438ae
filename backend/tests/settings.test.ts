import { readSettings } from '../src/config/settings';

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
