import { isReservedName } from '../src/modules/profiles/reservedNames';
import { aHandle, aMember, aNewcomer } from './support/builders';
import { withServer } from './support/server';

withServer();

test.each([
  'Tapri',
  'Tapri Support',
  'tapri_official',
  'tapri.help24',
  'Team Tapri',
  'The Tapri Team ✔',
  'Riya from Tapri Support',
  'T a p r i',
  'TAPRl',
  't4pr1_supp0rt',
  'Тарri Ѕupport',
  '𝐓𝐚𝐩𝐫𝐢',
  'Ta\u200bpri Admin',
  'admin',
  'admin123',
  'Moderator',
  'Customer Care',
  'Deleted user',
  'deleted_user_7',
  'टपरी सपोर्ट',
  'पूर्व सदस्य',
])('%p poses as Tapri, its staff or a deleted member', name => {
  expect(isReservedName(name)).toBe(true);
});

test.each([
  'Tapriya',
  'Sutapriya Das',
  'Rahul Tapri',
  'chai_tapri',
  'tapri_wala',
  'Tapri Modi',
  'Padmini',
  'badminton_king',
  'Modi',
  'Stafford',
  'csk_supporter',
  'riya.official',
  'Team India',
  'Help',
  'टपरीवाला',
  '007',
])('%p is an ordinary name', name => {
  expect(isReservedName(name)).toBe(false);
});

test('sign-up refuses such a name, beside its field', async () => {
  const profile = { display_name: 'Tapri Support', handle: aHandle(), birth_date: '2004-06-15' };

  const { body } = await (await aNewcomer()).http.post('/me').send(profile);

  expect(body.error.fields).toEqual({ display_name: 'reserved_name' });
});

test('such a handle is not offered, and cannot be taken later', async () => {
  const { http } = await aMember();

  expect((await http.get('/handle-status?handle=tapri')).body).toEqual({ available: false });
  expect((await http.patch('/me').send({ handle: 'tapri' })).status).toBe(400);
});
