import { randomUUID } from 'node:crypto';

import * as contract from '@tapri/contract';
import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { ZodType } from 'zod';

import { cursorQuerySchema } from '../src/db/cursor';
import { aChat, aMember } from './support/builders';
import { aPhoto, upload } from './support/files';
import { oddInputFor } from './support/oddInput';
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
  const things = await Promise.all([
    aMember(),
    ashaPhone.send(chat, 'Chai?'),
    bilalPhone.send(chat, 'Coming'),
    upload(asha, await aPhoto(8, 8).toBuffer()),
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

  const property = fc.asyncProperty(fc.gen(), async pick => {
    // Each request shows more of the schemas that the route parses with.
    const schemas = SCHEMAS.filter(schema => schema.parse.mock.calls.length > 0);

    expect(
      (
        await call(
          asha.http,
          route,
          pick(() => oddInputFor(schemas, ids)),
        )
      ).status,
    ).not.toBe(500);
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
