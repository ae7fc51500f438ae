import { randomUUID } from 'node:crypto';

import * as contract from '@tapri/contract';
import { mapValues, memoize } from 'es-toolkit';
import fc from 'fast-check';
import { ZodType } from 'zod';

import { cursorQuerySchema } from '../src/db/cursor';
import { aChat, aMember } from './support/builders';
import { aPhoto, aVideo, upload } from './support/files';
import { logPeriod } from './support/health';
import { damaged, oddInputFor } from './support/oddInput';
import { anUploadedPhoto, comment, publish } from './support/posts';
import { ROUTES } from './support/routes';
import { withServer } from './support/server';

const RUNS = {
  seed: Number(process.env.ODD_INPUT_SEED ?? 1),
  numRuns: Number(process.env.ODD_INPUT_RUNS ?? 25),
  endOnFailure: true,
};
const SCHEMAS = [...Object.values(contract), cursorQuerySchema].filter(
  value => value instanceof ZodType,
);

withServer();

beforeEach(() => SCHEMAS.forEach(schema => jest.spyOn(schema, 'parse').mockClear()));

/** A member, and the ids of things that she may and may not touch. */
async function aMemberWithThings() {
  const { asha, bilal, chat, ashaPhone, bilalPhone } = await aChat();
  const group = { kind: 'group', title: 'Goa Plan', member_ids: [bilal.id] };
  const { body: post } = await publish(asha, 'moment', [], { text: 'Sunrise' }).expect(200);
  await asha.http.patch('/me').send({ cycle_tracking: true });

  const things = await Promise.all([
    post,
    comment(bilal, post),
    logPeriod(asha).then(({ body }) => body),
    aMember(),
    ashaPhone.send(chat, 'Chai?'),
    bilalPhone.send(chat, 'Coming'),
    anUploadedPhoto(asha),
    asha.http
      .post('/conversations')
      .send(group)
      .then(({ body }) => body),
  ]);

  return {
    asha,
    ashaPhone,
    ids: [randomUUID(), ...[asha, bilal, chat, ...things].map(({ id }) => id)],
  };
}

/** Sends one input as the path's parameters, and as the query or the body. */
function call(http, { method, path }, input) {
  const texts = mapValues(
    { ...(Array.isArray(input) || typeof input === 'string' ? {} : input) },
    value =>
      (typeof value === 'object' ? JSON.stringify(value) : value?.toString())
        ?.slice(0, 1500)
        .toWellFormed(),
  );
  const request = http[method](
    path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(texts[name])),
  );

  return method === 'get' ? request.query(texts) : request.type('json').send(JSON.stringify(input));
}

test.each(ROUTES)('$method $path answers any input without a 500', async route => {
  const { asha, ids } = await aMemberWithThings();
  const inputFor = memoize(schemas => oddInputFor(schemas, ids), {
    getCacheKey: schemas => schemas.length,
  });

  const property = fc.asyncProperty(fc.gen(), async pick => {
    // Each request shows more of the schemas that the route parses with.
    const schemas = SCHEMAS.filter(schema => schema.parse.mock.calls.length > 0);
    const input = pick(() => inputFor(schemas));

    expect((await call(asha.http, route, input)).status).not.toBe(500);
  });

  await fc.assert(property, RUNS);
});

test.each(Object.entries(contract.CLIENT_EVENTS))(
  '%s answers any input without an internal error',
  async (event, { input }) => {
    const { ashaPhone, ids } = await aMemberWithThings();

    const property = fc.asyncProperty(oddInputFor([input], ids), async payload => {
      expect((await ashaPhone.ask(event, payload)).error?.code).not.toBe('internal_error');
    });

    await fc.assert(property, RUNS);
  },
);

test('a damaged upload form is never the fault of the server', async () => {
  const { http } = await aMember();
  const form = Buffer.from(
    '--b\r\nContent-Disposition: form-data; name="name"\r\n\r\nnotes\r\n' +
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\nhi\r\n--b--\r\n',
  );

  const property = fc.asyncProperty(damaged(form), async bytes => {
    const answer = await http.post('/media').type('multipart/form-data; boundary=b').send(bytes);

    expect(answer.status).toBeLessThan(500);
  });

  await fc.assert(property, RUNS);
});

test('a damaged photo or video is still stored', async () => {
  const asha = await aMember();
  const files = fc.oneof(damaged(await aPhoto(8, 8).toBuffer()), damaged(await aVideo()));

  const property = fc.asyncProperty(files, async bytes => {
    expect(await upload(asha, bytes)).toHaveProperty('id');
  });

  await fc.assert(property, RUNS);
});

test('every route refuses a body over the limit', async () => {
  const { http } = await aMember();
  const statuses = new Set();

  for (const route of ROUTES.filter(({ method }) => method !== 'get')) {
    statuses.add((await call(http, route, { body: 'x'.repeat(300_000) })).status);
  }

  expect([...statuses]).toEqual([413]);
});

test('an event over the limit closes its connection', async () => {
  const phone = await (await aMember()).connect();

  await expect(phone.ask('typing', 'x'.repeat(300_000))).rejects.toThrow('disconnected');
});
