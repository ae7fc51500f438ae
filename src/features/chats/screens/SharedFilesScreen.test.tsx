import { screen } from '@testing-library/react-native';

import { aMessage, anAttachment, BILAL } from '@test/builders';
import { renderScreen, tap } from '@test/render';
import { aList, aServer } from '@test/server';

import { SharedFilesScreen } from './SharedFilesScreen';

function showShelves(shelves) {
  const server = aServer();
  const { id } = server.addChat(BILAL);
  server.routes[`GET /conversations/${id}/files`] = ({ shelf }) =>
    aList(shelves[shelf]?.map(attachment => aMessage({ attachment })));

  return renderScreen(SharedFilesScreen, { server, params: { conversationId: id } });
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

  expect(device.files.share).toHaveBeenCalledWith(expect.objectContaining({ name: 'notes.pdf' }));
});

test('a chat without photos says so', async () => {
  await showShelves({});

  expect(screen.getByText('No photos or videos yet')).toBeVisible();
});
