import { fireEvent, screen } from '@testing-library/react-native';

import { aPerson, BILAL } from './builders';
import { renderSignedIn, tap, wait } from './render';
import { aServer } from './server';

export const CHITRA = aPerson('Chitra Nair');

/** Launches the app and opens a group with Bilal and Chitra, in which `arrange` has written. */
export async function openGroup(arrange, routes = {}) {
  const server = aServer(routes);
  const chat = server.addChat([BILAL, CHITRA], { kind: 'group', title: 'Goa Plan' });
  const message = arrange(chat, server);

  const { device } = await renderSignedIn({ server });
  await tap(/Chats/, 'tab');
  await tap(/Goa Plan/);

  return { server, device, chat, message };
}

export async function hold(text) {
  fireEvent(screen.getByText(text), 'longPress');
  await wait();
}
