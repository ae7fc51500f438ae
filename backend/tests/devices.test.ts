import { aMember, itemsOf, requestCode } from './support/builders';
import { anonymous, connectWith, httpWith } from './support/clients';
import { withServer } from './support/server';

withServer();

async function signInOn(device_name, { identifier }) {
  const code = await requestCode(identifier);

  return anonymous().post('/auth/verify').send({ identifier, code, device_name });
}

async function aMemberWithAnOldPhone() {
  const asha = await aMember();
  const { body } = await signInOn('Redmi Note 13', asha);
  const [, oldPhone] = await itemsOf(asha, '/sessions');

  return { asha, oldToken: body.token, path: `/sessions/${oldPhone.id}` };
}

test('a member sees their own devices, the one that asks first', async () => {
  await aMember();
  const { asha } = await aMemberWithAnOldPhone();
  const anyDevice = { id: expect.any(String), created_at: expect.any(String) };

  expect(await itemsOf(asha, '/sessions')).toEqual([
    { ...anyDevice, device_name: null, is_current: true },
    { ...anyDevice, device_name: 'Redmi Note 13', is_current: false },
  ]);
});

test('signing a device out ends its session and no other', async () => {
  const { asha, oldToken, path } = await aMemberWithAnOldPhone();

  await asha.http.delete(path).expect(204);

  expect((await httpWith(oldToken).get('/me')).status).toBe(401);
  expect(await itemsOf(asha, '/sessions')).toHaveLength(1);
});

test('signing a device out closes its socket', async () => {
  const { asha, oldToken, path } = await aMemberWithAnOldPhone();
  const { socket } = await connectWith(oldToken);
  const closed = new Promise(resolve => socket.on('disconnect', resolve));

  await asha.http.delete(path);

  expect(await closed).toBe('io server disconnect');
});

test("nobody signs out another member's device", async () => {
  const { oldToken, path } = await aMemberWithAnOldPhone();

  await (await aMember()).http.delete(path).expect(404);

  expect((await httpWith(oldToken).get('/me')).status).toBe(200);
});

test('a name of over 100 characters is refused', async () => {
  const { body } = await signInOn('x'.repeat(101), await aMember());

  expect(body.error.fields).toEqual({ device_name: 'invalid_input' });
});
