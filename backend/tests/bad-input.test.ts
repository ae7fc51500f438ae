import { aChat, aMember, aNewcomer } from './support/builders';
import { anonymous, connectWith } from './support/clients';
import { withServer } from './support/server';

withServer();

describe('over HTTP', () => {
  test('the health check needs no token', async () => {
    expect((await anonymous().get('/healthz')).status).toBe(204);
  });

  test('anything of a member needs a token', async () => {
    expect((await anonymous().get('/conversations')).body.error.code).toBe('unauthorized');
  });

  test('broken JSON is a malformed request', async () => {
    const { body } = await anonymous().post('/auth/request').type('json').send('{"identifier":');

    expect(body.error.code).toBe('malformed_request');
  });

  test('a missing body is invalid input', async () => {
    expect((await anonymous().post('/auth/request')).body.error.code).toBe('invalid_input');
  });

  test('a body over the limit is refused', async () => {
    const answer = await anonymous()
      .post('/auth/request')
      .send({ identifier: 'a'.repeat(300_000) });

    expect(answer.status).toBe(413);
  });

  test.each([
    ['/profiles/not-an-id', 'id'],
    ['/conversations?cursor=0000-01-01T00:00:00.000Z_x', 'cursor'],
    ['/profiles?q=%00', 'q'],
  ])('%s names the field at fault', async (path, field) => {
    const { body } = await (await aMember()).http.get(path);

    expect(body.error).toMatchObject({
      code: 'invalid_input',
      message: expect.stringMatching(`^${field}`),
    });
  });

  test('an unknown route is not found', async () => {
    expect((await (await aMember()).http.get('/nowhere')).body.error.code).toBe('not_found');
  });
});

describe('over the socket', () => {
  test.each([undefined, 'wrong', { token: 1 }])('the token %j is turned away', async token => {
    await expect(connectWith(token)).rejects.toMatchObject({
      data: { error: { code: 'unauthorized' } },
    });
  });

  test('someone without a profile is turned away', async () => {
    const { token } = await aNewcomer();

    await expect(connectWith(token)).rejects.toThrow('Set up your profile first.');
  });

  test.each([null, 7, 'text', [], { conversation_id: 1 }])('%j is invalid input', async payload => {
    const phone = await (await aMember()).connect();

    expect((await phone.ask('message.send', payload)).error.code).toBe('invalid_input');
  });

  test.each(['nothing', 'constructor'])('the event %s is not found', async event => {
    const phone = await (await aMember()).connect();

    expect((await phone.ask(event, {})).error.code).toBe('not_found');
  });

  test('a bad event without an acknowledgement leaves the connection working', async () => {
    const { chat, ashaPhone } = await aChat();

    ashaPhone.socket.emit('message.send', null, 'not a function');

    expect(await ashaPhone.send(chat, 'still here')).toHaveProperty('id');
  });
});

test('a path under /dev that no entry serves is not found, even without a token', async () => {
  expect((await anonymous().get('/dev/nothing')).status).toBe(404);
});
