import { aDevice } from '@test/device';
import { aLocalPhoto } from '@test/device/media';
import { renderAlone, tap } from '@test/render';

import { Button } from '../components/Button';
import { useQueueFiles } from './useQueueFiles';

const FILES = ['picked://one', 'picked://two'].map(uri => aLocalPhoto({ uri }));

test('a second try keeps only the files that the first could not, since keeping moves a file', async () => {
  const device = aDevice();
  const keep = jest
    .spyOn(device.files, 'keep')
    .mockResolvedValueOnce({ ...FILES[0], uri: 'kept://one' })
    .mockRejectedValueOnce(new Error('ENOSPC'));
  const add = jest.fn();
  function Sender() {
    const { queue } = useQueueFiles();
    return <Button label="Send" onPress={() => queue(FILES, add)} />;
  }
  await renderAlone(Sender, { device });
  await tap('Send');

  await tap('Send');

  expect(keep.mock.calls.map(([file]) => file.uri)).toEqual([
    'picked://one',
    'picked://two',
    'picked://two',
  ]);
  expect(add.mock.calls).toMatchObject([[[{ uri: 'kept://one' }, { uri: 'kept://two' }]]]);
});
