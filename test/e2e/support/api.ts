import { randomInt } from 'node:crypto';

import axios from 'axios';

import { readInbox } from '../../../dev/inbox';

export function aPhoneNumber() {
  return `+9197${randomInt(10_000_000, 99_999_999)}`;
}

export async function codeSentTo(identifier: string) {
  const inbox = await readInbox(process.env.VITE_SERVER_URL);

  return /\d{6}/.exec(inbox.find(item => item.to === identifier).text)[0];
}

/** Signs someone up through the API, for a journey that starts after that. */
export async function aMember(display_name: string) {
  const identifier = aPhoneNumber();
  const http = axios.create({ baseURL: process.env.VITE_SERVER_URL, proxy: false });

  await http.post('/auth/request', { identifier });
  const signIn = await http.post('/auth/verify', {
    identifier,
    code: await codeSentTo(identifier),
  });
  const { token } = signIn.data;
  http.defaults.headers.Authorization = `Bearer ${token}`;

  const handle = `${display_name.split(' ')[0].toLowerCase()}${identifier.slice(-8)}`;
  const profile = await http.post('/me', { display_name, handle, birth_date: '2004-06-15' });

  return { ...profile.data, identifier, token, http };
}

export async function aFriendOf(member, display_name: string) {
  const friend = await aMember(display_name);
  const request = await member.http.post('/friendships', { profile_id: friend.id });
  await friend.http.post(`/friendships/${request.data.id}/accept`);

  return friend;
}

export async function twoFriends() {
  const asha = await aMember('Asha Rao');

  return { asha, bilal: await aFriendOf(asha, 'Bilal Khan') };
}
