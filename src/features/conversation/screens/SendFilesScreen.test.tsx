import { MAX_FILE_BYTES } from '@tapri/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { anAttachment, BILAL } from '@test/builders';
import { aLocalPhoto } from '@test/device/media';
import { aTouch, fillIn, quickTap, renderApp, renderSignedIn, tap, wait } from '@test/render';
import { aRefusal, aServer } from '@test/server';

const UPLOADED = anAttachment();

async function inTheChat(upload = UPLOADED) {
  const server = aServer({ 'POST /media': upload });
  const chat = server.addChat(BILAL);
  chat.write(BILAL, 'send it');

  const { device } = await renderSignedIn({ server });
  await tap(/Chats/, 'tab');
  await tap(/Bilal Khan/);
  return { device, server, chat };
}

async function pickFromGallery({ device }, photo = aLocalPhoto()) {
  device.pickers.gallery.mockResolvedValue([photo]);
  await tap('Attach');
  await tap('Gallery');
  await wait();
}

async function sendAPhoto(phone) {
  await pickFromGallery(phone);
  await fillIn('Add a caption', 'terrace');
  await tap('Send');
}

test('a photo is sent with its caption', async () => {
  const phone = await inTheChat();

  await sendAPhoto(phone);

  expect(phone.chat.messages[0]).toMatchObject({ body: 'terrace', attachment_id: UPLOADED.id });
});

test("a photo queued offline sends from the app's own copy, not the picker's", async () => {
  const phone = await inTheChat();
  phone.server.goDown();
  await sendAPhoto(phone);
  screen.unmount();

  phone.server.comeBack();
  await renderApp(phone);

  expect(phone.device.files.toForm.mock.calls).toMatchObject([
    [{ file: { uri: 'kept://sunset.jpg' } }],
  ]);
  expect(phone.chat.messages[0].attachment_id).toBe(UPLOADED.id);
});

test('a double tap on Send does not start the microphone beneath', async () => {
  const phone = await inTheChat();
  await pickFromGallery(phone);

  await quickTap('Send');
  fireEvent(screen.getByLabelText('Record a voice note'), 'responderGrant', aTouch());
  await wait();

  expect(phone.device.recorder.isOn).toBe(false);
});

test('Back asks before it drops a caption', async () => {
  await pickFromGallery(await inTheChat());
  await fillIn('Add a caption', 'terrace');

  await tap('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('the list of chats calls a waiting photo a photo', async () => {
  const phone = await inTheChat();
  phone.server.goDown();
  await pickFromGallery(phone);
  await tap('Send');

  await tap('Back');

  expect(screen.getByRole('button', { name: /Bilal Khan/ })).toHaveTextContent(/Photo/);
});

test('a failed upload keeps its draft and sends on Retry', async () => {
  const phone = await inTheChat(aRefusal('internal_error'));
  await sendAPhoto(phone);
  await wait(20_000);
  phone.server.routes['POST /media'] = UPLOADED;

  await tap('Retry');

  expect(phone.chat.messages[0]).toMatchObject({ body: 'terrace', attachment_id: UPLOADED.id });
});

test('a cancelled upload sends nothing', async () => {
  let finishUpload;
  const phone = await inTheChat(() => new Promise(resolve => (finishUpload = resolve)));
  await sendAPhoto(phone);

  await tap('Cancel upload');
  finishUpload(UPLOADED);
  await wait();

  expect(phone.server.socket.sent('message.send')).toEqual([]);
});

test('the phone refuses a file over 100 MB itself', async () => {
  const { device } = await inTheChat();
  device.pickers.documents.mockResolvedValue([aLocalPhoto({ size_bytes: MAX_FILE_BYTES + 1 })]);

  await tap('Attach');
  await tap('Files');
  await wait();

  expect(screen.getByText('File too large')).toBeVisible();
});

test("the server's refusal of a large file is shown too", async () => {
  await sendAPhoto(await inTheChat(aRefusal('file_too_large')));

  expect(screen.getByText('File too large')).toBeVisible();
});

test('without the camera permission, an explanation leads to settings', async () => {
  const { device } = await inTheChat();
  device.permissions.request.mockResolvedValue(false);

  await tap('Camera');
  await wait();
  await tap('Open settings');

  expect(device.permissions.openSettings).toHaveBeenCalled();
});

test("a document downloads and opens in the phone's viewer", async () => {
  const { device, chat } = await inTheChat();
  const attachment = anAttachment({ kind: 'file', name: 'नोट्स 📚.pdf', mime: 'application/pdf' });
  act(() => void chat.write(BILAL, null, { attachment }));
  await wait();

  await tap(/नोट्स/);

  expect(device.files.open).toHaveBeenCalledWith(expect.objectContaining({ name: 'नोट्स 📚.pdf' }));
});
