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
    notifications: device.notifications,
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

test('a reminder leaves the shade once it is no longer wanted', async () => {
  const { notifications, set } = await aPhone();
  await notifications.show({ ...aReminder('Movie', -1), kind: 'plan_reminder' });

  await set('plan_reminder', []);

  expect(notifications.shown()).toEqual([]);
});

test('a reminder that still holds stays in the shade', async () => {
  const { notifications, set } = await aPhone();
  const movie = aReminder('Movie', -1);
  await notifications.show({ ...movie, kind: 'plan_reminder' });

  await set('plan_reminder', [movie]);

  expect(notifications.shown()).toMatchObject([{ title: 'Movie' }]);
});

test('signing out cancels every reminder', async () => {
  const { app, set, titles } = await aPhone();
  await set('plan_reminder', [aReminder('Movie')]);

  await act(app.account.signOut);
  await wait();

  expect(titles()).toEqual([]);
});
