import { runSql } from '../../backend/dev/runSql';
import { aMember, codeSentTo, twoFriends } from './support/api';
import { expect, test } from './support/fixtures';
import { openTab, press, sendMessage, shown, startChatWith, tap, tick } from './support/steps';

// Every moderator sees the same queue.
test.describe.configure({ mode: 'default' });

async function aModerator() {
  const moderator = await aMember('Nisha Menon');
  await runSql(
    process.env.JOURNEY_DATABASE_URL,
    "update profiles set role = 'moderator' where id = $1",
    [moderator.id],
  );

  return moderator;
}

test('a reported Moment that a moderator hides leaves the open feed', async ({ phoneOf }) => {
  const [{ asha, bilal }, moderator] = [await twoFriends(), await aModerator()];
  await asha.http.post('/posts', { kind: 'moment', text: 'Free money' });
  const [bilalPhone, moderatorPhone] = [await phoneOf(bilal), await phoneOf(moderator)];

  await openTab(bilalPhone, 'Moments');
  await tap(bilalPhone, 'More');
  await tap(bilalPhone, 'Report');
  await press(bilalPhone.getByRole('radio', { name: 'Scam or fraud' }));
  await tap(bilalPhone, 'Send report');
  await tap(bilalPhone, 'Done');
  await expect(shown(bilalPhone, 'Free money')).toBeVisible();

  await tap(moderatorPhone, /Settings/);
  await tap(moderatorPhone, /Moderation queue/);
  await tap(moderatorPhone, 'Hide');
  await expect(shown(moderatorPhone, 'Hide this for everyone?')).toBeVisible();
  await tap(moderatorPhone, 'Hide');
  await expect(shown(bilalPhone, 'No Moments yet')).toBeVisible();
});

test('a suspension shuts a member out at once, and an appeal lets them back in', async ({
  phoneOf,
}) => {
  const [{ asha, bilal }, moderator] = [await twoFriends(), await aModerator()];
  await bilal.http.post('/reports', { target_type: 'profile', target_id: asha.id, reason: 'Spam' });
  const [ashaPhone, moderatorPhone] = [await phoneOf(asha), await phoneOf(moderator)];

  await tap(moderatorPhone, /Reports to review/);
  await tap(moderatorPhone, 'Warn, suspend or ban');
  await moderatorPhone.getByRole('textbox', { name: 'Reason' }).fill('Adverts');
  await press(moderatorPhone.getByRole('radio', { name: 'Suspend for 7 days' }));
  await tap(moderatorPhone, 'Suspend for 7 days');
  await expect(shown(ashaPhone, 'Adverts')).toBeVisible();

  await tap(ashaPhone, 'Appeal');
  await ashaPhone.getByRole('textbox').fill('It was our fest');
  await tap(ashaPhone, 'Send appeal');
  await press(moderatorPhone.getByRole('radio', { name: 'Appeals · 1' }));
  await tap(moderatorPhone, 'Undo');
  await moderatorPhone.getByRole('textbox', { name: 'Reason' }).fill('Our mistake');
  await tap(moderatorPhone, 'Undo');
  await expect(shown(moderatorPhone, 'No appeals')).toBeVisible();

  await ashaPhone.reload();
  await tap(ashaPhone, /1 new decision/);
  await expect(shown(ashaPhone, 'Our mistake')).toBeVisible();
});

test('a hidden message returns to an open chat when that is undone', async ({ phoneOf }) => {
  const [{ asha, bilal }, moderator] = [await twoFriends(), await aModerator()];
  const phone = await phoneOf(asha);
  await startChatWith(phone, bilal);
  await sendMessage(phone, 'Watch out');
  await expect(tick(phone, 'Sent')).toBeVisible();
  const [{ last_message }] = (await bilal.http.get('/conversations')).data.items;
  const target = { target_type: 'message', target_id: last_message.id };
  const { data: report } = await bilal.http.post('/reports', { ...target, reason: 'Spam' });

  await moderator.http.post(`/reports/${report.id}/hide`);
  await expect(shown(phone, /This message was deleted/)).toBeVisible();

  const [decision] = (await moderator.http.get('/decisions')).data.items;
  await moderator.http.post(`/decisions/${decision.id}/undo`, { reason: 'A quote' });
  await expect(shown(phone, 'Watch out')).toBeVisible();
});

test('an account is deleted from a browser, which signs its phone out', async ({
  page,
  phoneOf,
}) => {
  const asha = await aMember('Asha Rao');
  const phone = await phoneOf(asha);

  await page.goto(`${process.env.VITE_SERVER_URL}/delete-account`);
  await page.getByLabel('Mobile number or email').fill(asha.identifier.slice(3));
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel(/6-digit code/)).toBeVisible();
  await page.getByLabel(/6-digit code/).fill(await codeSentTo(asha.identifier));
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Send code' })).toBeVisible();
});
