import { runSql } from '../../backend/dev/runSql';
import { twoFriends } from './support/api';
import { expect, test } from './support/fixtures';
import { aPicture, pickWith, VIDEO } from './support/posts';
import { openTab, press, shown, tap } from './support/steps';

test('a Moment is posted, liked and commented on', async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  const [ashaPhone, bilalPhone] = [await phoneOf(asha), await phoneOf(bilal)];

  await openTab(ashaPhone, 'Moments');
  await tap(ashaPhone, 'New Moment');
  await ashaPhone.getByLabel("What's happening?").fill('Worth the alarm');
  await tap(ashaPhone, 'Add photos');
  await pickWith(ashaPhone, 'Gallery', await aPicture());
  await tap(ashaPhone, 'Post');
  await expect(ashaPhone.getByLabel('Photo 1 of 1')).toBeVisible();

  await openTab(bilalPhone, 'Moments');
  await bilalPhone.getByLabel('Photo 1 of 1').dblclick();
  await expect(shown(ashaPhone, '1 like')).toBeVisible();

  await tap(bilalPhone, '0 comments');
  await bilalPhone.getByLabel('Add a comment').fill('That sky!');
  await tap(bilalPhone, 'Send');
  await tap(ashaPhone, '1 comment');
  await expect(shown(ashaPhone, 'That sky!')).toBeVisible();
});

test('an Update posted 25 hours ago no longer appears to friends', async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  const [ashaPhone, bilalPhone] = [await phoneOf(asha), await phoneOf(bilal)];
  await openTab(bilalPhone, 'Moments');

  await openTab(ashaPhone, 'Moments');
  await tap(ashaPhone, 'New Update');
  await pickWith(ashaPhone, 'Gallery', await aPicture());
  await tap(ashaPhone, 'Post');
  await tap(bilalPhone, 'New Updates from Asha Rao');
  await tap(bilalPhone, 'Pause');

  await runSql(
    process.env.JOURNEY_DATABASE_URL,
    `update posts
     set created_at = created_at - interval '25 hours', expires_at = expires_at - interval '25 hours'
     where author_id = $1`,
    [asha.id],
  );
  await tap(bilalPhone, 'Close');

  await expect(bilalPhone.getByLabel('New Update', { exact: true })).toBeVisible();
  await expect(bilalPhone.getByLabel('Updates from Asha Rao')).toHaveCount(0);
});

test('a clip plays, and is shared to a chat where it plays too', async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  const [ashaPhone, bilalPhone] = [await phoneOf(asha), await phoneOf(bilal)];
  const secondsPlayedOn = phone => () =>
    phone.locator('video').evaluate(video => video.currentTime);

  await openTab(ashaPhone, 'Clips');
  await pickWith(ashaPhone, 'Record a clip', VIDEO);
  await ashaPhone.getByLabel('Add a caption').fill('Gokarna');
  await tap(ashaPhone, 'Post');
  await expect(shown(ashaPhone, 'Share')).toBeVisible();
  await expect.poll(secondsPlayedOn(ashaPhone)).toBeGreaterThan(0.5);

  await tap(ashaPhone, 'Share');
  await press(ashaPhone.getByRole('checkbox', { name: /Bilal Khan/ }));
  await tap(ashaPhone, 'Send to 1 chat');

  await openTab(bilalPhone, 'Chats');
  await tap(bilalPhone, /Asha Rao/);
  await tap(bilalPhone, /Gokarna/);
  await expect.poll(secondsPlayedOn(bilalPhone)).toBeGreaterThan(0.5);
});

test('a Moment posted from far down the feed comes into view', async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  for (let number = 1; number <= 10; number++)
    await bilal.http.post('/posts', { kind: 'moment', text: `Day ${number}` });
  const phone = await phoneOf(asha);
  await openTab(phone, 'Moments');
  await shown(phone, 'Day 10').hover();
  await phone.mouse.wheel(0, 2000);
  await expect(shown(phone, 'Day 1')).toBeInViewport();

  await tap(phone, 'New Moment');
  await phone.getByLabel("What's happening?").fill('Worth the alarm');
  await tap(phone, 'Post');

  await expect(phone.getByRole('button', { name: 'New Update' })).toBeInViewport();
  await expect(shown(phone, 'Worth the alarm')).toBeInViewport();
});
