import { once } from 'node:events';
import http from 'node:http';
import { json, text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { createSmtpMail } from '../src/adapters/mail';
import { createGatewaySms } from '../src/adapters/sms';
import { smsRequestSchema } from '../src/config/smsSettings';
import { verifyCode } from './support/builders';
import { anonymous } from './support/clients';
import { captureLogs } from './support/logs';
import { withServer } from './support/server';

const UNREACHABLE_NUMBER = '+919800000000';
const UNKNOWN_ADDRESS = 'nobody@example.com';
const { logger, logText } = captureLogs();
const mails = [];
const texts = [];

const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  onRcptTo({ address }, _session, done) {
    done(address === UNKNOWN_ADDRESS ? new Error(`<${address}> is unknown`) : undefined);
  },
  async onData(stream, { envelope }, done) {
    mails.push({ to: envelope.rcptTo[0].address, source: await text(stream) });
    done();
  },
});

const gateway = http.createServer(async (request, response) => {
  const sms = await json(request);

  texts.push({ ...sms, authorization: request.headers.authorization });
  response.writeHead(sms.to === UNREACHABLE_NUMBER ? 503 : 202).end();
});

const adapters = { logger };

beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  await once(gateway.listen(0, '127.0.0.1'), 'listening');

  Object.assign(adapters, {
    mail: createSmtpMail({
      url: `smtp://127.0.0.1:${smtp.server.address().port}`,
      from: 'hello@tapri.example',
    }),
    sms: createGatewaySms({
      ...smsRequestSchema.parse({}),
      SMS_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}`,
      SMS_GATEWAY_TOKEN: 'key',
    }),
  });
});

afterAll(() => {
  smtp.close();
  gateway.close();
});

withServer(adapters);

const askForCode = identifier => anonymous().post('/auth/request').send({ identifier });

test('a code that arrives by SMTP signs its reader in', async () => {
  await askForCode('Asha@example.com');
  const [{ to, source }] = mails;

  const answer = await verifyCode(to, /(\d{6}) is your Tapri code/.exec(source)[1]);

  expect(answer.body).toHaveProperty('token');
});

test('an address that the mail server refuses stays out of the log', async () => {
  await askForCode(UNKNOWN_ADDRESS).expect(502);

  expect(logText()).not.toContain(UNKNOWN_ADDRESS);
});

test('a mail server that fails gives a clear error, and leaves the earlier code working', async () => {
  await askForCode('bilal@example.com');
  const [code] = /\d{6}(?= is your)/.exec(mails.at(-1).source);
  jest.spyOn(smtp, 'onConnect').mockImplementationOnce((_, done) => done(new Error('Too busy')));

  const { body } = await askForCode('bilal@example.com');

  expect(body.error.code).toBe('code_not_sent');
  expect((await verifyCode('bilal@example.com', code)).status).toBe(200);
});

test("a text goes to the operator's gateway with its token", async () => {
  await askForCode('98765 43210');

  expect(texts).toContainEqual({
    to: '+919876543210',
    text: expect.stringMatching(/^\d{6} is your Tapri code/),
    authorization: 'Bearer key',
  });
});

test('a gateway that fails gives a clear error', async () => {
  expect((await askForCode(UNREACHABLE_NUMBER)).body.error.code).toBe('code_not_sent');
});
