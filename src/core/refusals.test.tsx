import { act, fireEvent, screen } from '@testing-library/react-native';

import { anAttachment, BILAL } from '@test/builders';
import { aDevice } from '@test/device';
import { aLocalPhoto } from '@test/device/media';
import { PLACE_ROUTES } from '@test/places';
import { aTouch, fillIn, renderSignedIn, tap, wait } from '@test/render';
import { aList, aServer } from '@test/server';

const FULL_DISK = /Free some space/;

/** Its owner has said no to everything. */
function aDeviceThatRefuses() {
  const device = aDevice();

  device.permissions.request.mockResolvedValue(false);
  device.locator.requestAccess.mockResolvedValue(false);
  device.notifications.isAllowed = async () => false;
  return device;
}

async function inAChat(device = aDevice()) {
  const server = aServer({ 'POST /media': anAttachment() });
  const chat = server.addChat(BILAL);
  chat.write(BILAL, 'chai?');

  await renderSignedIn({ device, server });
  await tap(/Chats/, 'tab');
  await tap(/Bilal Khan/);
  return { device, chat, sent: () => server.socket.sent('message.send') };
}

function fillUp(part, method) {
  return jest.spyOn(part, method).mockRejectedValue(new Error('ENOSPC'));
}

async function startRecording() {
  for (const event of ['responderGrant', 'responderRelease'])
    fireEvent(screen.getByLabelText('Record a voice note'), event, aTouch());
  await wait(3000);
}

describe('with every permission denied', () => {
  test('the camera stays shut, and the app says why', async () => {
    const { device } = await inAChat(aDeviceThatRefuses());

    await tap('Camera');

    expect(screen.getByText("Tapri can't use your camera")).toBeOnTheScreen();
    expect(device.pickers.camera).not.toHaveBeenCalled();
  });

  test('the microphone stays off, and the app says why', async () => {
    const { device } = await inAChat(aDeviceThatRefuses());

    await startRecording();

    expect(screen.getByText("Tapri can't use your microphone")).toBeOnTheScreen();
    expect(device.recorder.isOn).toBe(false);
  });

  test('finding friends says that it cannot see the contacts', async () => {
    await renderSignedIn({ device: aDeviceThatRefuses() });
    await tap(/Chats/, 'tab');
    await tap('Friends');
    await tap(/Find from contacts/);

    await tap('Check my contacts');

    expect(screen.getByText("Tapri can't see your contacts")).toBeVisible();
  });

  test('Weather asks for a place to be typed', async () => {
    const tile = { id: 'weather', title: 'Weather', icon: 'cloud', route: 'Weather', order: 1 };
    const server = aServer({ ...PLACE_ROUTES, 'GET /tiles': aList([{ ...tile, enabled: true }]) });
    await renderSignedIn({ device: aDeviceThatRefuses(), server });
    await tap(/Choose a city/);
    await tap('Choose a place');

    await tap('Use my location');

    expect(screen.getByText(/can't see your location/)).toBeVisible();
  });

  test('messages still arrive, without notifications', async () => {
    const { chat } = await inAChat(aDeviceThatRefuses());

    act(() => void chat.write(BILAL, 'coming?'));
    await wait();

    expect(screen.getByText('coming?')).toBeVisible();
  });
});

test.each(['Take a photo', 'Gallery', 'Files'])('cancelling %s keeps the draft', async picker => {
  await inAChat();
  await fillIn('Message', 'look at this');

  await tap('Attach');
  await tap(picker);
  await wait();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('look at this');
  expect(screen.queryByRole('alert')).toBeNull();
});

describe('on a full disk', () => {
  test('a message says that it was not saved, and goes once there is room', async () => {
    const { device, sent } = await inAChat();
    const disk = fillUp(device.storage, 'setItem');
    await fillIn('Message', 'on my way');
    await tap('Send');
    expect(screen.getByText(FULL_DISK)).toBeVisible();

    disk.mockRestore();
    await tap('Retry');

    expect(sent()).toMatchObject([{ body: 'on my way' }]);
  });

  test('a photo stays in its preview, with its caption', async () => {
    const { device } = await inAChat();
    device.pickers.camera.mockResolvedValue([aLocalPhoto()]);
    await tap('Camera');
    await fillIn('Add a caption', 'terrace');
    fillUp(device.files, 'keep');

    await tap('Send');

    expect(screen.getByText(FULL_DISK)).toBeVisible();
    expect(screen.getByLabelText('Add a caption')).toHaveDisplayValue('terrace');
  });

  test('a voice note waits, and goes once there is room', async () => {
    const { device, sent } = await inAChat();
    await startRecording();
    const disk = fillUp(device.files, 'keep');
    await tap('Send voice note');

    disk.mockRestore();
    await tap('Send voice note');

    expect(sent()).toHaveLength(1);
  });
});
