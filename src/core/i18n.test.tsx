import { act, screen } from '@testing-library/react-native';
import { flattenObject, mapValues } from 'es-toolkit';

import { aDevice } from '@test/device';
import { aPhoneIn } from '@test/device/locale';
import { contentsOf } from '@test/device/storage';
import { renderApp, renderSignedIn, tap, wait } from '@test/render';
import { aList, aServer } from '@test/server';

import { createI18n } from './i18n';

function placeholdersIn(language) {
  const words = flattenObject(createI18n(aDevice()).getResourceBundle(language, 'translation'));

  return mapValues(words, (text, key) => {
    // English may spell out its "1". Hindi may not, because its singular serves for 0 too.
    const template = key.endsWith('_one') ? text.replace(/\b1\b/, '{{count}}') : text;

    return template.match(/{{.*?}}/g)?.sort() ?? [];
  });
}

test('both languages have the same keys, with the same placeholders', () => {
  expect(placeholdersIn('hi')).toEqual(placeholdersIn('en'));
});

describe('on a phone set to Hindi', () => {
  function renderHomeWith(title) {
    const tiles = aList([
      { id: 'faith', title, icon: 'apps', route: 'Faith', order: 1, enabled: true },
    ]);

    return renderSignedIn({ device: aPhoneIn('hi'), server: aServer({ 'GET /tiles': tiles }) });
  }

  test('sign-in is in Hindi', async () => {
    await renderApp({ device: aPhoneIn('hi') });

    expect(screen.getByRole('button', { name: 'कोड भेजें' })).toBeVisible();
  });

  test('dates are in Hindi', async () => {
    jest.setSystemTime(new Date(2027, 0, 7));

    await renderSignedIn({ device: aPhoneIn('hi') });

    expect(screen.getByText('गुरुवार, 7 जनवरी')).toBeVisible();
  });

  test("the server's own content is asked for in Hindi", async () => {
    const { server } = await renderHomeWith('Faith');

    await tap(/आस्था/);
    await tap('हिंदू', 'checkbox');
    await tap('हो गया');

    expect(server.received('GET /verses')).toEqual([{ lang: 'hi' }]);
  });

  test('a tile that the operator retitled keeps its title', async () => {
    await renderHomeWith('Diwali special');

    expect(screen.getByText('Diwali special')).toBeVisible();
  });
});

test("a change of the phone's language shows on coming back to the app", async () => {
  const { device } = await renderSignedIn();

  device.locale.language = () => 'hi';
  act(() => device.lifecycle.setState({ isInFront: true }));
  await wait();

  expect(screen.getByRole('tab', { name: 'होम' })).toBeVisible();
});

describe('Hindi, chosen in Settings on an English phone,', () => {
  async function chooseHindi(device = aDevice()) {
    await renderSignedIn({ device });
    await tap('Settings');
    await tap('Language');
    await tap('हिंदी', 'radio');

    return device;
  }

  test('shows at once', async () => {
    await chooseHindi();

    expect(screen.getByRole('heading', { name: 'भाषा' })).toBeVisible();
  });

  test('holds after a restart', async () => {
    const device = await chooseHindi();

    screen.unmount();
    await renderApp({ device });

    expect(screen.getByRole('tab', { name: 'होम' })).toBeVisible();
  });

  test("gives way to the phone's language again", async () => {
    await chooseHindi();

    await tap('फ़ोन की भाषा', 'radio');

    expect(screen.getByRole('radio', { name: 'Same as my phone' })).toBeChecked();
  });

  test('logs no failure once it has given way', async () => {
    const device = await chooseHindi();
    await tap('फ़ोन की भाषा', 'radio');

    act(() => device.lifecycle.setState({ isInFront: false }));
    await wait();

    expect(await contentsOf(device.storage)).not.toContain('reading language');
  });

  test('is forgotten at sign-out', async () => {
    await chooseHindi();

    await tap('वापस');
    await tap('साइन आउट करें');
    await tap('साइन आउट करें');
    await wait();

    expect(screen.getByRole('button', { name: 'Send code' })).toBeVisible();
  });

  test('words the notifications', async () => {
    const device = await chooseHindi();
    const created_at = new Date().toISOString();

    device.push.deliver({ kind: 'friend_request', profile_id: 'bilal', name: 'Bilal', created_at });
    await wait();

    expect(device.notifications.shown()).toMatchObject([{ body: 'आपको फ़्रेंड रिक्वेस्ट भेजी है' }]);
  });

  test('renames the notification channels', async () => {
    const device = aDevice();
    const createChannels = jest.spyOn(device.notifications, 'createChannels');

    await chooseHindi(device);

    expect(createChannels).toHaveBeenLastCalledWith(expect.objectContaining({ chat: 'मैसेज' }));
  });
});
