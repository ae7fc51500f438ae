import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

import { createGatewaySms } from '../src/adapters/sms';
import { smsRequestSchema } from '../src/config/smsSettings';

const SMS = { to: '+919876543210', code: '012345', text: '012345 is "yours" & $& {to}' };

const MSG91 = {
  SMS_GATEWAY_HEADER: 'authkey: {token}',
  SMS_GATEWAY_BODY:
    '{"flow_id":"F1","sender":"TAPRII","recipients":[{"mobiles":"{digits}","code":"{code}"}]}',
  SMS_GATEWAY_SUCCESS: 'success',
};

const EXOTEL = {
  SMS_GATEWAY_HEADER: 'Authorization: Basic {token}',
  SMS_GATEWAY_BODY:
    '{"From":"TAPRII","To":"{to}","Body":"{text}","DltEntityId":"11","DltTemplateId":"22"}',
  SMS_GATEWAY_ENCODING: 'form',
};

let received, answer;

const gateway = http.createServer(async (request, response) => {
  received = { headers: request.headers, body: await text(request) };
  response.end(JSON.stringify(answer));
});

beforeAll(() => once(gateway.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => (answer = { type: 'success' }));
afterAll(() => gateway.close());

function sendThrough(settings) {
  return createGatewaySms({
    ...smsRequestSchema.parse(settings),
    SMS_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}`,
    SMS_GATEWAY_TOKEN: 'key',
  }).send(SMS);
}

test("MSG91's flow gets JSON, with its key in a header", async () => {
  await sendThrough(MSG91);

  expect(received.headers).toMatchObject({ authkey: 'key', 'content-type': 'application/json' });
  expect(JSON.parse(received.body).recipients).toEqual([
    { mobiles: '919876543210', code: '012345' },
  ]);
});

test('Exotel gets a form, with the text as it was written', async () => {
  await sendThrough(EXOTEL);

  expect(received.headers.authorization).toBe('Basic key');
  expect(Object.fromEntries(new URLSearchParams(received.body))).toMatchObject({
    To: SMS.to,
    Body: SMS.text,
    DltTemplateId: '22',
  });
});

test('a refusal that comes with status 200 is a failure', async () => {
  answer = { type: 'error' };

  await expect(sendThrough(MSG91)).rejects.toThrow('SMS_GATEWAY_SUCCESS');
});
