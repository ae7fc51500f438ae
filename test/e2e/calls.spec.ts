import { runSql } from '../../backend/dev/runSql';
import { aFriendOf, twoFriends } from './support/api';
import { expectMediaFrom, watchingPeers, WITH_FAKE_CAMERA } from './support/calls';
import { expect, test } from './support/fixtures';
import { openTab, sendMessage, shown, startChatWith, tap } from './support/steps';

test.use(WITH_FAKE_CAMERA);

test('a call that rings for 45 seconds shows as missed in both Calls tabs', async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  const [ashaPhone, bilalPhone] = [await phoneOf(asha), await phoneOf(bilal)];
  await startChatWith(ashaPhone, bilal);

  await tap(ashaPhone, 'Audio call');
  await expect(shown(bilalPhone, 'Incoming audio call')).toBeVisible();
  await expect(shown(ashaPhone, 'Ringing…')).toBeVisible();
  await runSql(
    process.env.JOURNEY_DATABASE_URL,
    "update call_participants set deadline = deadline - interval '45 seconds' where profile_id = $1",
    [bilal.id],
  );
  await expect(shown(ashaPhone, 'No answer')).toBeVisible();

  await tap(ashaPhone, 'Back');
  for (const phone of [ashaPhone, bilalPhone]) {
    await openTab(phone, 'Calls');
    await expect(shown(phone, /^Missed · /)).toBeVisible();
  }
});

test('a video call carries sound and pictures both ways, also behind the chat', async ({
  phoneOf,
}) => {
  const { asha, bilal } = await twoFriends();
  const ashaPhone = await watchingPeers(await phoneOf(asha));
  const bilalPhone = await watchingPeers(await phoneOf(bilal));
  await startChatWith(ashaPhone, bilal);

  await tap(ashaPhone, 'Video call');
  await tap(bilalPhone, 'Accept');
  await expectMediaFrom(ashaPhone, 1);

  await tap(ashaPhone, 'Minimise call');
  await sendMessage(ashaPhone, 'can you see me?');
  await expectMediaFrom(bilalPhone, 1);

  await tap(ashaPhone, 'Return to call');
  await tap(ashaPhone, 'End');
  await openTab(bilalPhone, 'Calls');
  await expect(shown(bilalPhone, / · \d+ s$/)).toBeVisible();
});

test('each side of an audio call can turn its camera on', async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  const ashaPhone = await watchingPeers(await phoneOf(asha));
  const bilalPhone = await watchingPeers(await phoneOf(bilal));
  await startChatWith(ashaPhone, bilal);
  await tap(ashaPhone, 'Audio call');
  await tap(bilalPhone, 'Accept');
  await expect(shown(ashaPhone, /^00:\d\d$/)).toBeVisible();

  await tap(ashaPhone, 'Turn camera on');
  await expectMediaFrom(bilalPhone, 1);

  await tap(bilalPhone, 'Turn camera on');
  await expectMediaFrom(ashaPhone, 1);
});

test('a call outlasts a gap in the network', async ({ phoneOf }) => {
  const { asha, bilal } = await twoFriends();
  const [ashaPhone, bilalPhone] = [await watchingPeers(await phoneOf(asha)), await phoneOf(bilal)];
  const iceName = () =>
    ashaPhone.evaluate(() => /ice-ufrag:\S+/.exec(window.peers[0].localDescription.sdp)[0]);
  await startChatWith(ashaPhone, bilal);
  await tap(ashaPhone, 'Video call');
  await tap(bilalPhone, 'Accept');
  await expectMediaFrom(ashaPhone, 1);
  const before = await iceName();

  await ashaPhone.context().setOffline(true);
  await expect(shown(ashaPhone, 'Reconnecting…')).toBeVisible();
  await ashaPhone.context().setOffline(false);

  await expect.poll(iceName).not.toBe(before);
  await expectMediaFrom(ashaPhone, 1);
});

test('a third person joins a group call from its chat, and it goes on when one leaves', async ({
  phoneOf,
}) => {
  test.slow();
  const { asha, bilal } = await twoFriends();
  const chitra = await aFriendOf(asha, 'Chitra Nair');
  await asha.http.post('/conversations', {
    kind: 'group',
    title: 'Goa Plan',
    member_ids: [bilal.id, chitra.id],
  });
  const phones = [];
  for (const member of [asha, bilal, chitra]) {
    const phone = await watchingPeers(await phoneOf(member));
    await openTab(phone, 'Chats');
    await tap(phone, /Goa Plan/);
    phones.push(phone);
  }

  await tap(phones[0], 'Video call');
  await tap(phones[1], 'Accept');
  await tap(phones[2], 'Decline');
  await tap(phones[2], 'Join');
  for (const phone of phones) await expectMediaFrom(phone, 2);

  await tap(phones[0], 'End');
  await expectMediaFrom(phones[1], 1);
  await expect(shown(phones[1], 'Asha')).toBeHidden();
});
