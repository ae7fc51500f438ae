import { act } from '@testing-library/react-native';

import { renderSignedIn, wait } from '@test/render';

import { createReminders } from './reminders';

function aReminder(title, inMs = 60_000) {
  return { key: title, id: 'chat', title, body: 'Soon', at: Date.now() + inMs };
}

async function aPhone() {
  const { app, device } = await renderSignedIn();
  const reminders = app.account.store.getState().session.engineOf(createReminders);

  return {
    app,
    titles: () => device.notifications.scheduled().map(({ title }) => title),
    async set(kind, list) {
      reminders.set(kind, list);
      await wait();
    },
  };
}

test('reminders replace those of their own kind alone', async () => {
  const { set, titles } = await aPhone();
  await set('vitals_reminder', [aReminder('Check in')]);
  await set('plan_reminder', [aReminder('Movie')]);

  await set('plan_reminder', [aReminder('Dinner')]);

  expect(titles()).toEqual(['Check in', 'Dinner']);
});

test('a reminder whose time has passed is left out', async () => {
  const { set, titles } = await aPhone();

  await set('plan_reminder', [aReminder('Movie', -1), aReminder('Dinner')]);

  expect(titles()).toEqual(['Dinner']);
});

test('signing out cancels every reminder', async () => {
  const { app, set, titles } = await aPhone();
  await set('plan_reminder', [aReminder('Movie')]);

  await act(app.account.signOut);
  await wait();

  expect(titles()).toEqual([]);
});
