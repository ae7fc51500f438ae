import { settle } from '@test/chatEngine';
import { aDevice } from '@test/device';
import { contentsOf } from '@test/device/storage';
import { aRefusal } from '@test/server';
import { aHealthServer, answerSlowly, CHECK_IN } from '@test/server/health';
import { aSession } from '@test/session';

import { createHealthEngine } from './healthEngine';

const DAY = '2027-01-07';
const ROUTE = `PUT /vitals/${DAY}`;

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 7, 12)));

/** Pass an earlier result to relaunch the app on the same phone. */
async function launch({ device = aDevice(), server = aHealthServer() } = {}) {
  const session = await aSession({ device, server }, [createHealthEngine]);
  const engine = session.engineOf(createHealthEngine);
  await settle();

  return { device, server, session, engine, onDisk: () => contentsOf(device.storage) };
}

async function withAnUnsentCheckIn() {
  const phone = await launch();
  phone.server.goDown();
  await phone.engine.saveCheckIn(DAY, CHECK_IN);
  await settle();

  return phone;
}

async function withADownloadedCopy() {
  const periods = [{ start_date: DAY, symptoms: ['cramps'] }];
  const phone = await launch({ server: aHealthServer({ checkIns: { [DAY]: CHECK_IN }, periods }) });
  await phone.engine.refresh();

  return phone;
}

test('a check-in made offline is sent on reconnect', async () => {
  const { server } = await withAnUnsentCheckIn();

  server.comeBack();
  await settle();

  expect(server.health.checkIns).toEqual({ [DAY]: CHECK_IN });
});

test('an unsent check-in survives a restart', async () => {
  const phone = await withAnUnsentCheckIn();
  await phone.session.close();
  phone.server.comeBack();

  await launch(phone);

  expect(phone.server.health.checkIns).toEqual({ [DAY]: CHECK_IN });
});

test('a check-in that met a server error is tried again', async () => {
  const { server, engine } = await launch();
  server.routes[ROUTE] = jest
    .fn(server.routes[ROUTE])
    .mockReturnValueOnce(aRefusal('internal_error'));

  await engine.saveCheckIn(DAY, CHECK_IN);
  await settle(11_000);

  expect(server.health.checkIns).toEqual({ [DAY]: CHECK_IN });
});

test('a day that is saved again while it is being sent ends with the later values', async () => {
  const { server, engine } = await launch();
  answerSlowly(server, ROUTE);
  await engine.saveCheckIn(DAY, CHECK_IN);
  await settle();

  await engine.saveCheckIn(DAY, { ...CHECK_IN, mood: 1 });
  await settle(3000);

  expect(server.health.checkIns[DAY].mood).toBe(1);
});

test('what is downloaded is saved on the phone', async () => {
  const { onDisk } = await withADownloadedCopy();

  expect(await onDisk()).toMatch(/sleep_h.*cramps/);
});

test("deleting everything erases the phone's copy", async () => {
  const { engine, onDisk } = await withADownloadedCopy();

  await engine.deleteEverything();

  expect(await onDisk()).not.toMatch(/sleep_h|cramps/);
});

test('a download under way does not bring deleted data back', async () => {
  const { server, engine, onDisk } = await withADownloadedCopy();
  answerSlowly(server, 'GET /vitals');
  void engine.refresh();
  await settle();

  void engine.deleteEverything();
  await settle(2000);

  expect(await onDisk()).not.toMatch(/sleep_h|cramps/);
});

test('a check-in made after deleting everything is kept', async () => {
  const { server, engine } = await launch();
  await engine.deleteEverything();

  await engine.saveCheckIn(DAY, CHECK_IN);
  await settle();

  expect(server.health.checkIns).toEqual({ [DAY]: CHECK_IN });
});

test('a check-in is kept when the connection broke just after deleting everything', async () => {
  const { server, engine } = await launch();
  answerSlowly(server, 'DELETE /health-data');
  void engine.deleteEverything();
  await settle();
  server.goDown();
  await settle(1000);

  await engine.saveCheckIn(DAY, CHECK_IN);
  server.comeBack();
  await settle();

  expect(server.health.checkIns).toEqual({ [DAY]: CHECK_IN });
});

test('deleting a period that the server no longer has takes it off the phone', async () => {
  const { server, engine, onDisk } = await withADownloadedCopy();
  const [{ id }] = server.health.logs;
  server.routes[`DELETE /cycles/${id}`] = aRefusal('not_found');

  await engine.deletePeriod(id);

  expect(await onDisk()).not.toContain('cramps');
});

test('symptoms that are still unsent when the logs are deleted do not come back', async () => {
  const { server, engine } = await launch();
  answerSlowly(server, `PUT /symptoms/${DAY}`);
  answerSlowly(server, 'DELETE /health-data/cycles');
  engine.saveSymptoms(DAY, ['cramps']);
  engine.saveSymptoms('2027-01-06', ['acne']);
  await settle();

  void engine.deleteAllPeriods();
  await settle(3000);

  expect(server.health.symptoms).toEqual([]);
});

describe('a deletion on another phone', () => {
  test("erases this phone's copy", async () => {
    const { server, onDisk } = await withADownloadedCopy();

    server.clearFromAnotherPhone();
    await settle();

    expect(await onDisk()).not.toMatch(/sleep_h|cramps/);
  });

  test("drops this phone's queue before anything is sent", async () => {
    const { server, onDisk } = await withAnUnsentCheckIn();

    server.clearFromAnotherPhone();
    server.comeBack();
    await settle();

    expect(server.received(ROUTE)).toEqual([]);
    expect(await onDisk()).not.toContain('sleep_h');
  });

  test('also stops a check-in that is already on its way', async () => {
    const { server, engine, onDisk } = await launch();
    const save = server.routes[ROUTE];
    server.routes[ROUTE] = checkIn => {
      server.clearFromAnotherPhone();
      return save(checkIn);
    };

    await engine.saveCheckIn(DAY, CHECK_IN);
    await settle(60_000);

    expect(server.health.checkIns).toEqual({});
    expect(await onDisk()).not.toContain('sleep_h');
  });
});
