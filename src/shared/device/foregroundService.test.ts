import { shareService } from './foregroundService';

function aService() {
  const system = { run: jest.fn(async () => {}), stop: jest.fn(async () => {}) };

  return { system, ...shareService(system) };
}

test('a call titles the service, which runs for every use', async () => {
  const { system, hold, isRunning } = aService();

  hold('audio', 'Call in progress');
  hold('messages', 'Ready');
  await isRunning();

  expect(system.run).toHaveBeenLastCalledWith(['audio', 'messages'], 'Call in progress');
});

test('the end of a call leaves the service to its other use', async () => {
  const { system, hold, isRunning } = aService();
  hold('messages', 'Ready');

  hold('audio', 'Call in progress')();

  expect(await isRunning()).toBe(true);
  expect(system.run).toHaveBeenLastCalledWith(['messages'], 'Ready');
});

test('the last release stops it', async () => {
  const { system, hold, isRunning } = aService();
  const release = hold('messages', 'Ready');
  await isRunning();

  release();

  expect(await isRunning()).toBe(false);
  expect(system.stop).toHaveBeenCalledTimes(1);
});

test('a start that Android refuses is made by the next hold', async () => {
  const { system, hold, isRunning } = aService();
  system.run.mockRejectedValueOnce(new Error('Not allowed from the background'));
  hold('messages', 'Ready');
  expect(await isRunning()).toBe(false);

  hold('messages', 'Ready');

  expect(await isRunning()).toBe(true);
});
