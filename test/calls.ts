import { act } from '@testing-library/react-native';

import { BILAL, ME } from './builders';
import { aCallPhone } from './callEngine';
import { renderSignedIn, tap, wait } from './render';
import { aServer } from './server';
import { loopCallsBetween } from './server/calls';

export function linesFor(...people) {
  const lines = people.map(person => ({ person, server: aServer() }));

  loopCallsBetween(lines);
  return lines;
}

/** The whole app, with Bilal calling. */
export async function aRingingApp(media = 'video') {
  const [mine, his] = linesFor(ME, BILAL);
  const bilal = await aCallPhone(his);
  const app = await renderSignedIn({ server: mine.server });

  await act(() => bilal.dial(media));
  await wait();
  return { ...app, bilal };
}

export async function anAppInCall(media?) {
  const app = await aRingingApp(media);

  await tap('Accept');
  return app;
}
