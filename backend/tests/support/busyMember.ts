import { sql } from 'drizzle-orm';

import { aChat, aFriendOf, aMember, queryAsOwner, requestCode } from './builders';
import { dial, hangUp } from './calls';
import { aSplit } from './cards';
import { beginUpload, upload } from './files';
import { startGroup } from './groups';
import { checkIn, logPeriod, logSymptoms } from './health';
import { withReport } from './moderation';
import { anUploadedPhoto, comment, publish, report } from './posts';
import { registerToken } from './pushes';
import { reportFare } from './rides';

/** Asha, who has used every feature that stores something. A new feature adds its use here. */
export async function aBusyMember() {
  const people = await aChat();

  for (const fill of [
    fillProfile,
    fillPeople,
    fillChats,
    fillGroups,
    fillCalls,
    fillPosts,
    fillHealth,
    fillModeration,
  ])
    await fill(people);
  return people;
}

async function fillProfile({ asha }) {
  await asha.http.patch('/me').send({ avatar_id: (await anUploadedPhoto(asha)).id });
  await asha.http.patch('/notification-preferences').send({ show_previews: false });
  await asha.http.patch('/me').send({ bio: 'Chai first' });
  await registerToken(asha);
  await reportFare(asha);
  await requestCode(asha.identifier);
}

async function fillPeople({ asha }) {
  const [admirer, foe] = [await aMember(), await aMember()];

  await admirer.http.post('/friendships').send({ profile_id: asha.id });
  await asha.http.put(`/blocks/${foe.id}`);
  await foe.http.put(`/blocks/${asha.id}`);
}

async function fillChats({ asha, chat, ashaPhone, bilalPhone }) {
  const notes = await upload(asha, Buffer.from('notes'));
  const [starred, hidden] = [
    await bilalPhone.send(chat, 'one'),
    await bilalPhone.send(chat, 'two'),
  ];

  await ashaPhone.send(chat, 'my notes', { attachment_id: notes.id });
  await ashaPhone.ask('message.respond', { message_id: starred.id, emoji: '👍' });
  await asha.http.put(`/stars/${starred.id}`);
  await ashaPhone.ask('message.delete', { message_id: hidden.id, scope: 'me' });
  await ashaPhone.ask('conversation.arrange', {
    conversation_id: chat.id,
    preference: 'pinned',
    value: true,
  });
  await upload(asha, Buffer.from('never sent'));
  await beginUpload(asha, Buffer.from('never finished'));
}

async function fillGroups({ asha, bilal, ashaPhone }) {
  const { body: hers } = await startGroup(asha, [bilal]);
  const { body: removedFrom } = await startGroup(bilal, [asha]);
  const { body: askedInto } = await startGroup(bilal, []);
  const { body: link } = await bilal.http.post(`/conversations/${askedInto.id}/invite`);
  const photo = await anUploadedPhoto(asha);

  await asha.http.patch(`/conversations/${hers.id}`).send({ avatar_id: photo.id });
  await ashaPhone.send(hers, null, { card: aSplit([asha, bilal]) });
  await bilal.http.delete(`/conversations/${removedFrom.id}/members/${asha.id}`);
  await bilal.http.patch(`/conversations/${askedInto.id}/invite`).send({ needs_approval: true });
  await asha.http.post(`/group-invites/${link.code}/join`);
}

async function fillCalls({ asha, bilal, chat, ashaPhone }) {
  const { body: group } = await startGroup(asha, [bilal, await aFriendOf(asha)]);

  for (const callee of [chat, group]) await hangUp(ashaPhone, await dial(ashaPhone, callee));
}

async function fillPosts({ asha, bilal }) {
  for (const [author, reader] of [
    [asha, bilal],
    [bilal, asha],
  ]) {
    const { body: moment } = await publish(author, 'moment', [await anUploadedPhoto(author)]);
    const { body: update } = await publish(author, 'update', [await anUploadedPhoto(author)]);

    await comment(reader, moment);
    await reader.http.put(`/posts/${moment.id}/like`);
    await reader.http.put(`/withdrawals/${moment.client_id}`);
    await reader.http.put(`/posts/${update.id}/view`);
    await report(reader, 'post', moment);
    await comment(reader, update, `Look, @${author.handle}.`);
    await author.http.put(`/close-friends/${reader.id}`);
  }
}

async function fillHealth({ asha }) {
  await asha.http.patch('/me').send({ cycle_tracking: true });
  await checkIn(asha);
  await logPeriod(asha);
  await logSymptoms(asha);
}

async function fillModeration({ asha, bilal }) {
  const setRole = role =>
    queryAsOwner(sql`update profiles set role = ${role} where id = ${asha.id}`);
  const { body: group } = await startGroup(bilal, [asha]);
  const filed = await report(asha, 'group', group, 'Spam', { block: true });

  await setRole('moderator');
  await asha.http.post(`/reports/${filed.id}/dismiss`);
  await setRole('member');
  await (await withReport({ bilal }, 'profile', asha)).settle('warn');
}
