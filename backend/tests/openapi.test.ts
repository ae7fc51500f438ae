import { sql } from 'drizzle-orm';

import { createDocument } from '../openapi/document';
import { ROUTES_BY_TAG } from '../openapi/routes';
import { queryAsOwner } from './support/builders';
import { aBusyMember } from './support/busyMember';
import { ROUTES } from './support/routes';
import { withServer } from './support/server';

withServer();

const { paths } = createDocument();

test('the document lists exactly the routes that the server has', () => {
  const listed = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );

  expect(listed.sort()).toEqual(ROUTES.map(({ method, path }) => `${method} ${path}`).sort());
});

describe('the answer has the documented shape', () => {
  const readsWithoutInput = Object.values(ROUTES_BY_TAG)
    .flat()
    .filter(({ method, answer }) => method === 'get' && typeof answer === 'object')
    .filter(({ params, query }) => !params && (!query || query.safeParse({}).success));
  let asha;

  beforeAll(async () => {
    ({ asha } = await aBusyMember());
    await queryAsOwner(sql`update profiles set role = 'moderator' where id = ${asha.id}`);
  });

  test.each(readsWithoutInput)('at $path', async ({ path, answer }) => {
    const { body } = await asha.http.get(path);

    expect(body).toEqual(answer.parse(body));
  });
});
