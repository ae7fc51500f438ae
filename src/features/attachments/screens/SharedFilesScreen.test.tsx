import { act, screen } from '@testing-library/react-native';

import { aMessage, anAttachment, BILAL } from '@test/builders';
import { renderAlone, tap, wait } from '@test/render';
import { aList, aServer } from '@test/server';

import { SharedFilesScreen } from './SharedFilesScreen';

function showShelves(shelves) {
  const server = aServer();
  const { id } = server.addChat(BILAL);
  server.routes[`GET /conversations/${id}/files`] = ({ shelf }) =>
    aList(shelves[shelf]?.map(attachment => aMessage({ attachment })));

  return renderAlone(SharedFilesScreen, { server, params: { conversationId: id } });
}

test('a photo opens in the viewer among the others', async () => {
  const pictures = [anAttachment(), anAttachment()];
  const { navigations } = await showShelves({ pictures });

  await tap('Photo');

  expect(navigations).toMatchObject([{ name: 'Viewer', params: { files: pictures, index: 1 } }]);
});

test('a document is offered to other apps', async () => {
  const { device } = await showShelves({
    documents: [anAttachment({ kind: 'file', name: 'notes.pdf' })],
  });

  await tap('Files', 'radio');
  await tap(/notes.pdf/);

  expect(device.files.open).toHaveBeenCalledWith(expect.objectContaining({ name: 'notes.pdf' }));
});

test('a photo that was seen only here is erased when its message is deleted', async () => {
  const server = aServer();
  const chat = server.addChat(BILAL);
  const attachment = anAttachment();
  const message = chat.write(BILAL, null, { attachment });
  for (let count = 0; count < 100; count++) chat.write(BILAL, 'later');
  server.routes[`GET /conversations/${chat.id}/files`] = aList([message]);
  const params = { conversationId: chat.id };
  const { device } = await renderAlone(SharedFilesScreen, { server, params });

  act(() => chat.change(message, { attachment: null, deleted_for_all: true }));
  await wait();

  expect(device.files.forgetDownloads).toHaveBeenCalledWith(attachment.id);
});

test('a chat without photos says so', async () => {
  await showShelves({});

  expect(screen.getByText('No photos or videos yet')).toBeVisible();
});
