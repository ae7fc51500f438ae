import { WAVEFORM_BARS } from '@tapri/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { WAVEFORM_WIDTH } from '@features/attachments';
import { anAttachment, BILAL, ME } from '@test/builders';
import { hold, openGroup } from '@test/chats';
import { aTouch, fillIn, quickTap, renderAlone, tap, wait } from '@test/render';
import { aServer } from '@test/server';

import { ConversationScreen } from './ConversationScreen';

function aVoiceNote() {
  return anAttachment({ kind: 'audio', duration_s: 24, waveform: Array(WAVEFORM_BARS).fill(50) });
}

async function inAChatWith(...notes) {
  const server = aServer({ 'POST /media': aVoiceNote() });
  const chat = server.addChat(BILAL);
  const messages = notes.map(attachment => chat.write(BILAL, null, { attachment }));
  const { device } = await renderAlone(ConversationScreen, {
    server,
    params: { conversationId: chat.id },
  });

  return { device, server, chat, messages, sent: () => server.socket.sent('message.send') };
}

async function thumb(event, pageX = 340) {
  fireEvent(screen.getByLabelText('Record a voice note'), event, {
    nativeEvent: { ...aTouch().nativeEvent, pageX },
  });
  await wait(0);
}

async function holdFor(ms) {
  await thumb('responderGrant');
  await wait(ms);
}

describe('recording', () => {
  test('lifting the thumb sends the note with the shape of its sound', async () => {
    const { device, sent } = await inAChatWith();

    await holdFor(2000);
    await thumb('responderRelease');

    const { waveform } = device.files.toForm.mock.lastCall[0].file;
    expect([waveform.length, waveform[0], waveform.at(-1)]).toEqual([WAVEFORM_BARS, 0, 100]);
    expect(sent()).toMatchObject([{ attachment_id: expect.any(String) }]);
  });

  test('sliding left erases the note', async () => {
    const { device, sent } = await inAChatWith();

    await holdFor(2000);
    await thumb('responderMove', 200);
    await thumb('responderRelease', 200);

    expect(sent()).toEqual([]);
    expect(device.files.discard).toHaveBeenCalled();
  });

  test('a tap records until Send', async () => {
    const { sent } = await inAChatWith();

    await holdFor(50);
    await thumb('responderRelease');
    await wait(3000);
    await tap('Send voice note');

    expect(sent()).toHaveLength(1);
  });

  test('the second tap of a double tap on Send records nothing', async () => {
    const { device } = await inAChatWith();
    await fillIn('Message', 'hi');
    await wait();

    await quickTap('Send');
    await holdFor(50);

    expect(device.recorder.isOn).toBe(false);
  });

  test("a note waits while another chat's notification is followed", async () => {
    const { device, message: other } = await openGroup((_, server) => server.addChat(BILAL));
    await holdFor(50);
    await thumb('responderRelease');
    await wait(3000);

    await act(() => device.notifications.press('chat', other.id));
    await wait();
    await tap('Back');

    expect(screen.getByRole('button', { name: 'Send voice note' })).toBeVisible();
  });

  test('less than a second is not sent', async () => {
    const { sent } = await inAChatWith();

    await holdFor(600);
    await thumb('responderRelease');

    expect(sent()).toEqual([]);
    expect(screen.getByText(/too short/)).toBeVisible();
  });

  test('leaving the app stops the microphone and keeps the note', async () => {
    const { device } = await inAChatWith();
    await holdFor(2000);

    await thumb('responderTerminate');
    act(() => device.lifecycle.setState({ isInFront: false }));
    await wait();

    expect(device.recorder.isOn).toBe(false);
    expect(screen.getByLabelText('Send voice note')).toBeVisible();
  });

  test('Back asks before it drops a note', async () => {
    await openGroup(chat => chat.write(BILAL, 'tell me'));
    await holdFor(50);
    await thumb('responderRelease');

    await tap('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('a note waits, stopped, while a message is edited', async () => {
    await openGroup(chat => chat.write(ME, 'typo'));
    await holdFor(50);
    await thumb('responderRelease');

    await hold('typo');
    await tap('Edit');
    await tap('Cancel edit');

    expect(screen.getByText('Stopped')).toBeVisible();
  });

  test('closing the chat stops the microphone', async () => {
    const { device } = await inAChatWith();
    await holdFor(2000);

    screen.unmount();
    await wait();

    expect(device.recorder.isOn).toBe(false);
  });

  test('without the permission, the member is told why', async () => {
    const { device } = await inAChatWith();
    device.permissions.request.mockResolvedValue(false);

    await holdFor(2000);

    expect(screen.getByText("Tapri can't use your microphone")).toBeOnTheScreen();
    expect(device.recorder.isOn).toBe(false);
  });
});

describe('playing', () => {
  test('a second note takes the place of the first', async () => {
    const [older, newer] = [aVoiceNote(), aVoiceNote()];
    await inAChatWith(older, newer);
    await tap('Play voice note');
    const first = screen.getByTestId('video').props.source.uri;

    await tap('Play voice note');

    expect(screen.getByTestId('video').props.source.uri).not.toBe(first);
    expect(screen.getAllByLabelText('Pause voice note')).toHaveLength(1);
  });

  test('unplugging the earphones pauses it', async () => {
    await inAChatWith(aVoiceNote());
    await tap('Play voice note');

    fireEvent(screen.getByTestId('video'), 'interrupted');

    expect(screen.getByLabelText('Play voice note')).toBeVisible();
  });

  test('during a call, it says why nothing plays', async () => {
    const { device } = await inAChatWith(aVoiceNote());
    device.permissions.request.mockReturnValue(new Promise(() => {}));
    await tap('Audio call');

    await tap('Play voice note');

    expect(screen.getByText('You can play this once your call ends.')).toBeVisible();
  });

  test('the speed steps through 1.5×, 2× and 1×', async () => {
    await inAChatWith(aVoiceNote());
    await tap('Play voice note');
    const speeds = [];

    for (let taps = 0; taps < 3; taps++) {
      await tap(/Speed/);
      speeds.push(screen.getByTestId('video').props.speed);
    }

    expect(speeds).toEqual([1.5, 2, 1]);
  });

  test('a tap on the waveform seeks to that point', async () => {
    await inAChatWith(aVoiceNote());

    fireEvent(screen.getByLabelText('Position'), 'pressIn', {
      nativeEvent: { locationX: WAVEFORM_WIDTH / 2 },
    });
    await tap('Position', 'slider');

    expect(screen.getByText('0:12')).toBeVisible();
  });

  test('a note that is deleted falls silent', async () => {
    const { chat, messages } = await inAChatWith(aVoiceNote());
    await tap('Play voice note');

    act(() => chat.change(messages[0], { attachment: null, deleted_for_all: true }));
    await wait();

    expect(screen.queryByTestId('video')).toBeNull();
  });

  test('a note stays paused when the member returns to the app', async () => {
    const { device } = await inAChatWith(aVoiceNote());
    await tap('Play voice note');

    act(() => device.lifecycle.setState({ isInFront: false }));
    act(() => device.lifecycle.setState({ isInFront: true }));
    await wait();

    expect(screen.getByTestId('video').props.isPaused).toBe(true);
  });
});
