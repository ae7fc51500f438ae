import { WAVEFORM_BARS } from '@tapri/contract';
import { range } from 'es-toolkit';

import { synthesise } from '../dev/sample/tunes';
import { aChat, aMember, historyOf } from './support/builders';
import { openChannel } from './support/pushes';
import { withServer } from './support/server';

withServer();

const WAVEFORM = range(WAVEFORM_BARS);
const fourSeconds = synthesise({ notes: [220], overtones: [1], secondsPerNote: 1, rounds: 1 });

async function uploadNote(member, bytes, waveform = WAVEFORM.join()) {
  const { body } = await member.http
    .post('/media')
    .attach('file', bytes, 'voice-note.m4a')
    .field('waveform', waveform);

  return body;
}

test('a voice note arrives with its waveform and measured length, live and in history', async () => {
  const { asha, bilal, chat, ashaPhone, bilalPhone } = await aChat();
  const note = await uploadNote(asha, await fourSeconds);

  await ashaPhone.send(chat, null, { attachment_id: note.id });

  const arrived = [{ attachment: { kind: 'audio', duration_s: 4, waveform: WAVEFORM } }];
  expect(await bilalPhone.received('message.new')).toMatchObject(arrived);
  expect(await historyOf(bilal, chat)).toMatchObject(arrived);
});

test('a file that is not sound is no voice note, whatever comes with it', async () => {
  const file = await uploadNote(await aMember(), Buffer.from('plain text'));

  expect(file).toMatchObject({ kind: 'file', waveform: null });
});

test.each(['', 'loud', '1,2,3', WAVEFORM.map(() => 101).join()])(
  'the waveform "%s" is refused',
  async waveform => {
    const { error } = await uploadNote(await aMember(), await fourSeconds, waveform);

    expect(error).toMatchObject({
      code: 'invalid_input',
      message: expect.stringContaining('waveform'),
    });
  },
);

test('its notification calls it a voice note', async () => {
  const { asha, bilal, chat, ashaPhone } = await aChat();
  const channel = await openChannel(bilal);
  const note = await uploadNote(asha, await fourSeconds);

  await ashaPhone.send(chat, null, { attachment_id: note.id });

  expect((await channel.last('chat')).unread).toMatchObject([{ file_kind: 'voice' }]);
});
