import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { aDevice } from '@test/device';
import { renderAlone, tap, wait } from '@test/render';
import { aList, aServer } from '@test/server';

import { FaithScreen } from './FaithScreen';

const VERSES = [
  { tradition: 'sikh', text: 'Win over your own mind.', reference: 'Ang 6' },
  { tradition: 'muslim', text: 'Ease comes with hardship.', reference: 'Quran 94:5' },
  {
    tradition: 'hindu',
    original: 'सत्यमेव जयते',
    transliteration: 'satyam eva jayate',
    text: 'Truth alone wins.',
    reference: 'Mundaka 3.1.6',
    credit: 'Our temple',
  },
];
const FESTIVALS = [
  { name: 'Hola Mohalla', date: '2027-03-23', tradition: 'sikh', is_expected: false },
  { name: 'Vaisakhi', date: '2027-04-14', tradition: 'sikh', is_expected: false },
  { name: 'Eid al-Adha', date: '2027-05-17', tradition: 'muslim', is_expected: true },
];
const DEVOTIONALS = [
  ['Bells', null],
  ['Shabad', 'sikh'],
  ['Naat', 'muslim'],
].map(([title, tradition], index) => ({
  id: `00000000-0000-4000-8000-00000000000${index}`,
  title,
  tradition,
  url: `/media/${title}.mp3`,
  duration_s: 180,
}));

beforeEach(() => jest.setSystemTime(new Date(2027, 3, 13, 23, 30)));

function openFaith(device = aDevice()) {
  const server = aServer({
    'GET /verses': aList(VERSES),
    'GET /festivals': aList(FESTIVALS),
    'GET /devotionals': aList(DEVOTIONALS),
  });

  return renderAlone(FaithScreen, { device, server });
}

async function follow(tradition: string, device?) {
  const shown = await openFaith(device);
  await tap(tradition, 'checkbox');
  await tap('Done');

  return shown;
}

function player() {
  return screen.getByTestId('video');
}

test('an imported verse shows its script, its transliteration and its own credit', async () => {
  await follow('Hindu');

  expect(screen.getByText('सत्यमेव जयते')).toBeVisible();
  expect(screen.getByText('satyam eva jayate')).toBeVisible();
  expect(screen.getByText('Mundaka 3.1.6 · Our temple')).toBeVisible();
  expect(screen.queryByText(/language model/)).toBeNull();
});

test('no religion is assumed', async () => {
  await openFaith();

  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(6);
  expect(screen.queryByText("Today's verse")).toBeNull();
});

test('the verse is marked as a free rendering, with its reference', async () => {
  await follow('Sikh');

  expect(screen.getByText('A free rendering of Ang 6')).toBeVisible();
});

test('a shared verse keeps that mark', async () => {
  const { device } = await follow('Sikh');

  await tap('Share this verse');

  expect(device.links.shareText).toHaveBeenCalledWith(
    'Win over your own mind.\n\nA free rendering of Ang 6',
  );
});

test('nothing of another tradition shows', async () => {
  await follow('Sikh');

  expect(screen.queryByText(/Quran|Eid|Naat/)).toBeNull();
});

test('the server is not told the choice', async () => {
  const { server } = await follow('Sikh');

  const inputs = ['verses', 'festivals', 'devotionals'].flatMap(list =>
    server.received(`GET /${list}`),
  );

  expect(inputs).toEqual([{ lang: 'en' }, { lang: 'en' }, undefined]);
});

test('the hub opens offline after a restart', async () => {
  const { device, server } = await follow('Sikh');
  await wait(2000);
  screen.unmount();
  server.goDown();

  await renderAlone(FaithScreen, { device, server });

  expect(screen.getByText('Win over your own mind.')).toBeVisible();
});

test('another tradition can be added later', async () => {
  await follow('Sikh');

  await tap('Choose traditions');
  await tap('Muslim', 'checkbox');
  await tap('Done');

  expect(screen.getAllByText(/Vaisakhi|Eid al-Adha/)).toHaveLength(2);
});

test('a festival that has passed is left out', async () => {
  await follow('Sikh');

  expect(screen.queryByText('Hola Mohalla')).toBeNull();
});

test("tomorrow's festival is today's when the app returns next morning", async () => {
  const { device } = await follow('Sikh');
  expect(screen.getByText('tomorrow')).toBeVisible();

  jest.setSystemTime(new Date(2027, 3, 14, 7));
  await act(async () => device.lifecycle.setState({ isInFront: true }));

  expect(screen.getByText('today')).toBeVisible();
});

test('an uncertain date says so', async () => {
  await follow('Muslim');

  expect(screen.getByText('expected')).toBeVisible();
});

test('a devotional pauses where it is', async () => {
  await follow('Sikh');
  await tap('Play Bells');
  fireEvent(player(), 'progress', 72);

  await tap('Pause Bells');

  expect(player()).toHaveProp('isPaused', true);
  expect(screen.getByText('1:12 / 3:00')).toBeVisible();
});

test('starting one devotional stops the other', async () => {
  await follow('Sikh');
  await tap('Play Bells');

  await tap('Play Shabad');

  expect(player().props.source.uri).toBe('https://tapri.test/media/Shabad.mp3');
});

test.each([
  ['Forward 10 seconds', 14],
  ['Back 10 seconds', 0],
])('"%s" from 0:04 seeks to %i', async (button, seconds) => {
  const seek = jest.fn();
  function Video({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ seek }));
    return <View testID="video" {...props} />;
  }
  await follow('Sikh', { ...aDevice(), Video });
  await tap('Play Bells');
  fireEvent(player(), 'progress', 4);

  await tap(button);

  expect(seek).toHaveBeenLastCalledWith(seconds);
});

test('a recording that fails says so and can be tried again', async () => {
  await follow('Sikh');
  await tap('Play Bells');

  fireEvent(player(), 'error');

  expect(screen.getByText(/didn't play/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Play Bells' })).toBeVisible();
});
