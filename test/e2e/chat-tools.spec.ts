import { aPhoto } from '../../backend/tests/support/files';
import { aMember, twoFriends } from './support/api';
import { WITH_FAKE_CAMERA } from './support/calls';
import { directChatOf, recordVoiceNote, writeAs } from './support/chats';
import { expect, test } from './support/fixtures';
import { openTab, shown, signIn, startChatWith, tap } from './support/steps';

test.use(WITH_FAKE_CAMERA);

test('a held voice note reaches a friend and plays to its end', async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  const [speaker, listener] = [await phoneOf(asha), await phoneOf(bilal)];
  await startChatWith(speaker, bilal);

  await recordVoiceNote(speaker);
  await openTab(listener, 'Chats');
  await tap(listener, /Voice note · 0:0/);
  await tap(listener, 'Play voice note');

  await expect(shown(listener, '0:01')).toBeVisible();
  await expect(listener.getByLabel('Play voice note')).toBeVisible();
});

test('a search result jumps to a message far back in its chat', async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  const chatter = Array.from({ length: 150 }, (_, number) => `line ${number}`);
  await writeAs(bilal, await directChatOf(bilal, asha), ['पासवर्ड है tapri42', ...chatter]);
  const phone = await phoneOf(asha);
  await openTab(phone, 'Chats');

  await phone.getByRole('searchbox').fill('पास');
  await tap(phone, /tapri42/);

  await expect(shown(phone, 'पासवर्ड है tapri42')).toBeInViewport();
});

test("a swipe moves between a chat's photos, unless one is zoomed", async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  const chat = await directChatOf(bilal, asha);
  for (const name of ['one.jpg', 'two.jpg', 'three.jpg']) {
    const form = new FormData();
    form.append('file', new File([await aPhoto(600, 200).toBuffer()], name));
    const { data } = await bilal.http.post('/media', form);
    await writeAs(bilal, chat, [name], { attachment_id: data.id });
  }
  const phone = await phoneOf(asha);
  await startChatWith(phone, bilal);
  await tap(phone, 'Photo');

  async function swipeBack() {
    await phone.mouse.move(80, 400);
    await phone.mouse.down();
    await phone.mouse.move(300, 400, { steps: 8 });
    await phone.mouse.up();
  }

  await swipeBack();
  await expect(shown(phone, '2 / 3')).toBeVisible();

  await tap(phone, 'Zoom');
  await expect.poll(async () => (await phone.getByLabel('two.jpg').boundingBox()).width).toBe(975);
  await swipeBack();
  await tap(phone, 'Next');
  await expect(shown(phone, '3 / 3')).toBeVisible();
});

test('an invite that is opened before sign-in leads to a friend request', async ({ newPhone }) => {
  const [asha, bilal] = [await aMember('Asha Rao'), await aMember('Bilal Khan')];
  const phone = await newPhone();

  await phone.goto(`${phone.url()}#tapri://invite/${asha.id}`);
  await signIn(phone, bilal.identifier);
  await tap(phone, 'Add friend');

  await expect
    .poll(async () => (await asha.http.get('/friendships')).data.items)
    .toMatchObject([{ requester_id: bilal.id }]);
});
