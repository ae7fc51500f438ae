import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { PlayersAllowedContext } from '@features/media';
import { anAttachment, BILAL } from '@test/builders';
import { aDevice } from '@test/device';
import { aLocalPhoto } from '@test/device/media';
import { aPost, aServerWithPosts } from '@test/posts';
import { renderAlone, renderSignedIn, tap, wait } from '@test/render';

import { ClipsScreen } from './ClipsScreen';

const CLIPS = range(6).map(() => aPost({ kind: 'clip' }));

async function openClips() {
  const app = await renderSignedIn({ server: aServerWithPosts(CLIPS) });
  await tap('Clips', 'tab');

  return app;
}

function ClipsInCall() {
  return (
    <PlayersAllowedContext value={false}>
      <ClipsScreen />
    </PlayersAllowedContext>
  );
}

async function swipeTo(page) {
  const { width, height } = initialWindowMetrics.frame;
  const pager = screen.getAllByText('Sunrise')[0];

  fireEvent(pager, 'contentSizeChange', width, CLIPS.length * height);
  fireEvent.scroll(pager, {
    nativeEvent: {
      contentOffset: { x: 0, y: page * height },
      contentSize: { width, height: CLIPS.length * height },
      layoutMeasurement: { width, height },
    },
  });
  await wait();
}

/** Every mounted player, with the position of its clip in the feed. */
function players() {
  return screen.queryAllByTestId('video', { includeHiddenElements: true }).map(({ props }) => ({
    ...props,
    clip: CLIPS.findIndex(clip => props.source.uri.includes(clip.media[0].id)),
  }));
}

function playing() {
  return players().filter(player => !player.isPaused);
}

test('only the clip on screen plays, between two that are ready', async () => {
  await openClips();

  await swipeTo(2);

  expect(players()).toMatchObject([
    { clip: 1, isPaused: true },
    { clip: 2, isPaused: false },
    { clip: 3, isPaused: true },
  ]);
});

describe('on mobile data', () => {
  const HUGE = aPost({
    kind: 'clip',
    media: [anAttachment({ kind: 'video', size_bytes: 43 * 2 ** 20 })],
  });

  async function watch(clips) {
    const device = aDevice();
    device.network.setState({ kind: 'cellular' });
    await renderAlone(ClipsScreen, { device, server: aServerWithPosts(clips) });

    return () =>
      device.files.download.mock.calls.map(([{ id }]) =>
        clips.findIndex(clip => clip.media[0].id === id),
      );
  }

  test('only the clip in view and the next are fetched, and each once', async () => {
    const fetched = await watch(CLIPS);

    await swipeTo(3);
    await swipeTo(0);

    expect(fetched()).toEqual([0, 1, 3, 4]);
  });

  test('an oversized clip waits for a tap', async () => {
    const fetched = await watch([HUGE]);
    expect(fetched()).toEqual([]);

    await tap('Play · 43 MB');

    expect(playing()).toHaveLength(1);
  });
});

test('a double tap likes the clip and leaves it playing', async () => {
  const { server } = await openClips();
  const [picture] = screen.getAllByRole('button', { name: 'Pause' });

  fireEvent.press(picture);
  fireEvent.press(picture);
  await wait();

  expect(server.received(`PUT /posts/${CLIPS[0].id}/like`)).toHaveLength(1);
  expect(playing()).toMatchObject([{ clip: 0 }]);
});

test('Mute silences the clip and leaves it playing', async () => {
  await openClips();

  await tap('Mute');

  expect(playing()).toMatchObject([{ isMuted: true }]);
});

describe('the sound stops when the member', () => {
  test('changes tab', async () => {
    await openClips();

    await tap('Home', 'tab');

    expect(playing()).toEqual([]);
  });

  test('leaves the app', async () => {
    const { device } = await openClips();

    await act(async () => device.lifecycle.setState({ isInFront: false }));

    expect(playing()).toEqual([]);
  });

  test('is in a call', async () => {
    await renderAlone(ClipsInCall, { server: aServerWithPosts(CLIPS) });

    expect(players()).toEqual([]);
  });
});

test('during a call, a clip says why it does not play instead of loading', async () => {
  await renderAlone(ClipsInCall, { server: aServerWithPosts([CLIPS[0]]) });

  expect(screen.getByText('Videos play once your call ends')).toBeVisible();
  expect(screen.queryByLabelText('Loading')).toBeNull();
});

test('a clip shared to a group offline is sent on reconnect', async () => {
  const server = aServerWithPosts(CLIPS);
  const group = server.addChat([BILAL], { kind: 'group', title: 'Goa Plan', revision: 1 });
  await renderSignedIn({ server });
  await tap('Clips', 'tab');
  await tap('Share');
  server.goDown();

  await tap(/Goa Plan/, 'checkbox');
  await tap('Send to 1 chat');
  await act(async () => server.comeBack());
  await wait();

  expect(group.messages).toMatchObject([{ post_id: expect.any(String), body: null }]);
});

test('recording without the camera explains, and links to settings', async () => {
  const { device } = await openClips();
  device.permissions.request.mockResolvedValue(false);

  await tap('Record a clip');
  await tap('Open settings');

  expect(device.permissions.openSettings).toHaveBeenCalled();
});

test('a video that is too long is refused before any upload', async () => {
  const { device } = await openClips();
  device.pickers.gallery.mockResolvedValue([aLocalPhoto({ mime: 'video/mp4', duration_s: 61 })]);

  await tap('Pick a video');

  expect(screen.getByText('A clip can be up to 60 seconds long.')).toBeVisible();
});
