import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { anAttachment, BILAL } from '@test/builders';
import { CHITRA, openGroup } from '@test/chats';
import { aLocalPhoto } from '@test/device/media';
import { tap, wait } from '@test/render';

const album_id = randomUUID();
const VIDEO = {
  kind: 'video',
  duration_s: 24,
  size_bytes: 4_300_000,
  placeholder: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
};

const addPictures = (chat, count) =>
  range(count).map(() => chat.write(BILAL, null, { attachment: anAttachment({ album_id }) }));
const openAlbum = () => openGroup(chat => addPictures(chat, 30));
const fetchedBy = device => device.files.download.mock.calls.map(([{ name }]) => name);

test('30 pictures are one grid, which fetches four small versions', async () => {
  const { device } = await openAlbum();

  expect(screen.getByText('+26')).toBeVisible();
  expect(fetchedBy(device)).toEqual(Array(4).fill('small.webp'));
});

describe('an album during which someone else wrote', () => {
  const openInterrupted = () =>
    openGroup(chat =>
      [...addPictures(chat, 3), chat.write(CHITRA, 'wow'), ...addPictures(chat, 3)].at(-1),
    );

  test('is still one grid', async () => {
    await openInterrupted();

    expect(screen.getByText('+2')).toBeVisible();
  });

  test('is read to its end', async () => {
    const { server, message } = await openInterrupted();
    await wait(1000);

    expect(server.socket.sent('read').at(-1)).toMatchObject({ message_id: message.id });
  });
});

test('an album can be shown one by one, to act on a single picture', async () => {
  await openGroup(chat => addPictures(chat, 2));

  fireEvent(screen.getByLabelText('Photo, 1 of 2'), 'longPress');
  await wait();
  await tap('Show one by one');

  expect(screen.getAllByRole('button', { name: 'Photo' })).toHaveLength(2);
});

describe('in the viewer', () => {
  async function save(choice) {
    await tap('Photo, 2 of 30');
    await tap('Save to gallery');
    await tap(choice);
    await wait();
  }

  test.each([
    ['Save this one', 1],
    ['Save all 30', 30],
  ])('"%s" adds %i to the gallery', async (choice, count) => {
    const { device } = await openAlbum();

    await save(choice);

    expect(device.files.saveToGallery).toHaveBeenCalledTimes(count);
  });

  test('a refused permission is explained', async () => {
    (await openAlbum()).device.permissions.request.mockResolvedValue(false);

    await save('Save this one');

    expect(screen.getByText("Tapri can't add to your gallery")).toBeOnTheScreen();
  });

  test('a full phone is explained', async () => {
    (await openAlbum()).device.files.saveToGallery.mockRejectedValue(new Error('ENOSPC'));

    await save('Save this one');

    expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
  });
});

describe('in the preview', () => {
  async function pick(names) {
    const { device } = await openGroup(chat => chat.write(BILAL, 'pics?'), {
      'POST /media': anAttachment(),
    });
    device.pickers.gallery.mockResolvedValue(
      names.map(name =>
        aLocalPhoto({ name, uri: `picked://${name}`, size_bytes: 5e6, width: 4000, height: 3000 }),
      ),
    );
    await tap('Attach');
    await tap('Gallery');
    await wait();

    return { device, uploaded: () => device.files.toForm.mock.calls.map(([{ file }]) => file) };
  }

  test('pictures are removed and reordered, and go as one album', async () => {
    const { uploaded } = await pick(['a.jpg', 'b.jpg', 'c.jpg']);

    await tap('Remove');
    await tap('Move later');
    await tap('Send');

    const [first, second] = uploaded();
    expect(uploaded().map(file => file.name)).toEqual(['c.jpg', 'b.jpg']);
    expect([first.album_id, second.album_id]).toEqual([expect.any(String), first.album_id]);
  });

  test('only the first 30 are kept', async () => {
    await pick(range(31).map(String));

    expect(screen.getByText('Preview 30 files')).toBeVisible();
  });

  test('HD keeps a photo of 12 megapixels whole', async () => {
    const { device } = await pick(['a.jpg']);

    await tap('HD', 'checkbox');
    await tap('Send');

    expect(device.shrinker.photo).toHaveBeenCalledWith(expect.anything(), 4000);
  });
});

describe('a video', () => {
  const openVideo = () =>
    openGroup(chat => chat.write(BILAL, null, { attachment: anAttachment(VIDEO) }));

  test('shows its length and size, and fetches only its poster', async () => {
    const { device } = await openVideo();
    await wait();

    expect(screen.getByText('0:24 · 4.1 MB')).toBeVisible();
    expect(fetchedBy(device)).toEqual(['small.webp']);
  });

  test('plays from the phone after a tap', async () => {
    await openVideo();

    await tap('Video');

    expect(screen.getByTestId('video').props.source.uri).toMatch(/^downloaded:/);
  });
});

test('a voice note is fetched as it arrives, with its chat closed', async () => {
  const { device, chat } = await openGroup(({ write }) => write(BILAL, 'listen'));
  const attachment = anAttachment({ kind: 'audio', waveform: range(24) });
  await tap('Back');

  act(() => void chat.write(BILAL, null, { attachment }));
  await wait();

  expect(device.files.download.mock.calls).toMatchObject([[{ id: attachment.id }]]);
});
