import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@core/App';
import { NavigationRoot } from '@core/navigation/NavigationRoot';
import { Stack } from '@core/navigation/stack';
import { PhoneProviders } from '@core/providers/PhoneProviders';
import { SessionProviders } from '@core/providers/SessionProviders';
import { startApp } from '@core/startApp';

import { aDevice } from './device';
import { aServer } from './server';
import { saveSignIn } from './session';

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

/** A touch on the spot where every other one of these lands. */
export function aTouch() {
  return { nativeEvent: { pageX: 300, pageY: 700, timestamp: Date.now() } };
}

/** Half of a double tap. The next one comes on the same spot, 200 ms later. */
export async function quickTap(name: string | RegExp, role = 'button') {
  const [control] = screen.getAllByRole(role, { name });

  fireEvent(control, 'pressIn', aTouch());
  fireEvent.press(control);
  await wait(200);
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

export { createI18n as anI18n } from '@core/i18n';

const appsByDevice = new WeakMap();

/** Ends the app's process on a device. What it had saved stays. */
export async function killApp(device) {
  await act(async () => appsByDevice.get(device)?.account.close());
}

async function launch(device, server) {
  await killApp(device);
  appsByDevice.set(device, startApp({ device, server }));

  return appsByDevice.get(device);
}

/** Launches the whole app on a device, in whatever state that device was left. */
export async function renderApp({ device = aDevice(), server = aServer() } = {}) {
  const app = await launch(device, server);

  render(<App {...app} />);
  await wait();
  return { device, server, app };
}

/** Launches the whole app with `ME` signed in. */
export async function renderSignedIn({ device = aDevice(), server = aServer() } = {}) {
  await saveSignIn(device);

  return renderApp({ device, server });
}

/** Shows one screen to `ME`. `navigations` lists where it then tries to go. */
export async function renderAlone(
  Component,
  { params, device = aDevice(), server = aServer() } = {},
) {
  await saveSignIn(device);
  const { account, i18n } = await launch(device, server);
  await account.restore();
  const { session } = account.store.getState();
  const navigations = [];

  render(
    <PhoneProviders device={device} account={account} i18n={i18n}>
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

  return { device, server, session, navigations };
}
