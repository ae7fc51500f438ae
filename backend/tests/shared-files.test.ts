import { aMember, itemsOf } from './support/builders';
import { aPhoto, upload } from './support/files';
import { aGroup } from './support/groups';
import { withServer } from './support/server';

withServer();

async function aGroupWithFiles() {
  const people = await aGroup();
  const { chitra, group } = people;
  const phone = await chitra.connect();
  const send = async (bytes, name) =>
    phone.send(group, null, { attachment_id: (await upload(chitra, bytes, name)).id });

  await phone.send(group, 'only words');
  await send(Buffer.from('notes'), 'notes.txt');
  const photo = await send(await aPhoto(40, 40).toBuffer(), 'view.jpg');

  async function namesOn(shelf, member) {
    const messages = await itemsOf(member, `/conversations/${group.id}/files?shelf=${shelf}`);
    return messages.map(message => message.attachment.name);
  }

  return { ...people, phone, photo, namesOn };
}

test('pictures and documents are listed apart', async () => {
  const { bilal, namesOn } = await aGroupWithFiles();

  expect(await namesOn('pictures', bilal)).toEqual(['view.jpg']);
  expect(await namesOn('documents', bilal)).toEqual(['notes.txt']);
});

test.each(['me', 'everyone'])('a file deleted for %s is left out', async scope => {
  const { chitra, phone, photo, namesOn } = await aGroupWithFiles();

  await phone.ask('message.delete', { message_id: photo.id, scope });

  expect(await namesOn('pictures', chitra)).toEqual([]);
});

test("a blocked person's files are left out", async () => {
  const { bilal, chitra, namesOn } = await aGroupWithFiles();

  await bilal.http.put(`/blocks/${chitra.id}`);

  expect(await namesOn('pictures', bilal)).toEqual([]);
});

test('to a stranger the chat does not exist', async () => {
  const { group } = await aGroupWithFiles();

  const { status } = await (
    await aMember()
  ).http.get(`/conversations/${group.id}/files?shelf=pictures`);

  expect(status).toBe(404);
});
