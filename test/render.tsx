import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@core/App';
import { createI18n } from '@core/i18n';
import { NavigationRoot } from '@core/navigation/NavigationRoot';
import { Stack } from '@core/navigation/stack';
import { PhoneProviders } from '@core/providers/PhoneProviders';
import { SessionProviders } from '@core/providers/SessionProviders';
import { startNotifier } from '@features/notifications';
import { createAccount } from '@shared/session/account';

import { ME } from './builders';
import { aDevice } from './device';
import { aServer } from './server';

/** Lets fake time pass, and with it whatever requests, pauses and animations were waiting. */
export async function wait(ms = 300) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await wait();
}

export async function flip(name: string | RegExp) {
  const control = screen.getByRole('switch', { name });

  fireEvent(control, 'valueChange', !control.props.value);
  await wait();
}

export async function fillIn(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

/** Launches the whole app on a device, in whatever state that device was left. */
export async function renderApp({ device = aDevice(), server = aServer() } = {}) {
  const i18n = createI18n(device);
  const notifier = startNotifier({ device, server }, i18n);

  render(<App device={device} server={server} i18n={i18n} notifier={notifier} />);
  await wait();

  return { device, server };
}

async function signIn(device, server) {
  const account = createAccount({ device, server });
  await account.signIn({ token: 'token', profile: ME });

  return { account, session: account.store.getState().session };
}

/** Launches the whole app with `ME` signed in. */
export async function renderSignedIn({ device = aDevice(), server = aServer() } = {}) {
  const { session } = await signIn(device, server);
  await session.close();

  return renderApp({ device, server });
}

/** Shows one screen to `ME`. `navigations` lists where it then tries to go. */
export async function renderAlone(
  Component,
  { params, device = aDevice(), server = aServer() } = {},
) {
  const { account, session } = await signIn(device, server);
  const navigations = [];

  render(
    <PhoneProviders device={device} account={account} i18n={createI18n(device)}>
      <SessionProviders session={session}>
        <NavigationRoot onUnhandledAction={action => navigations.push(action.payload)}>
          <Stack.Navigator>
            <Stack.Screen name="Subject" component={Component} initialParams={params} />
          </Stack.Navigator>
        </NavigationRoot>
      </SessionProviders>
    </PhoneProviders>,
  );
  await wait();

  return { device, server, navigations };
}
