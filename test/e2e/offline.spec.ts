import { twoFriends } from './support/api';
import { holdMessage } from './support/chats';
import { expect, test } from './support/fixtures';
import { openTab, sendMessage, shown, startChatWith, tap } from './support/steps';

test('a Moment posted offline waits in the feed, and is posted on reconnect', async ({
  phoneOf,
}) => {
  const { asha, bilal } = await twoFriends();
  const phone = await phoneOf(asha);
  await openTab(phone, 'Moments');
  await phone.context().setOffline(true);

  await tap(phone, 'New Moment');
  await phone.getByLabel("What's happening?").fill('On the train');
  await tap(phone, 'Post');
  await expect(shown(phone, "Waiting to post once you're online")).toBeVisible();
  await phone.context().setOffline(false);

  await expect
    .poll(async () => (await bilal.http.get('/posts?kind=moment')).data.items)
    .toMatchObject([{ text: 'On the train' }]);
});

test('a pending message is edited, and arrives with its new words', async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  const phone = await phoneOf(asha);
  await startChatWith(phone, bilal);
  await expect(shown(phone, 'No messages yet')).toBeVisible();
  await phone.context().setOffline(true);
  await sendMessage(phone, 'See you at 5');

  await holdMessage(phone, 'See you at 5');
  await tap(phone, 'Edit');
  await phone.getByLabel('New text').fill('See you at 6');
  await tap(phone, 'Save');
  await phone.context().setOffline(false);

  await expect
    .poll(async () => (await bilal.http.get('/conversations')).data.items)
    .toMatchObject([{ last_message: { body: 'See you at 6', edited_at: null } }]);
});
