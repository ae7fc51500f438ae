import { itemsOf, twoFriends } from './support/builders';
import { anUploadedPhoto, publish } from './support/posts';
import { withServer } from './support/server';

withServer();

const WORDS = { text: 'Exams over', x: 0.5, y: 0.4, size: 0.08, look: 'plain' };
const canvas = { backdrop: 'rose', pieces: [WORDS, { ...WORDS, text: '🎉', y: 0.7 }] };

test('an Update can be words on a colour, with no file', async () => {
  const { asha, bilal } = await twoFriends();

  await publish(asha, 'update', [], { canvas });

  expect(await itemsOf(bilal, '/posts?kind=update')).toMatchObject([{ canvas, media: [] }]);
});

test('the words on a photo are its text, which a report keeps', async () => {
  const { asha } = await twoFriends();

  const { body } = await publish(asha, 'update', [await anUploadedPhoto(asha)], { canvas });

  expect(body.text).toBe('Exams over\n🎉');
});

test('its text cannot be edited away from what the canvas shows', async () => {
  const { asha } = await twoFriends();
  const { body: post } = await publish(asha, 'update', [], { canvas });

  await asha.http.patch(`/posts/${post.id}`).send({ text: 'Harmless' }).expect(400);

  expect((await asha.http.get(`/posts/${post.id}`)).body.text).toBe(post.text);
});

test.each([
  ['on a Moment', 'moment', { canvas }],
  ['beside a text', 'update', { canvas, text: 'Other words' }],
  ['with nothing on it', 'update', { canvas: { ...canvas, pieces: [] } }],
  ['with a piece outside it', 'update', { canvas: { ...canvas, pieces: [{ ...WORDS, x: 2 }] } }],
])('a canvas %s is refused', async (_case, kind, fields) => {
  const { asha } = await twoFriends();

  expect((await publish(asha, kind, [], fields)).status).toBe(400);
});
