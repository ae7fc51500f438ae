import { screen } from '@testing-library/react-native';

import { Player, ViewerScreen } from '@features/media';
import { anAttachment, BILAL, ME } from '@test/builders';
import { linesFor } from '@test/calls';
import { renderAlone, tap } from '@test/render';

import { CallButtons } from '../components/CallButtons';

test('a call unmounts every player', async () => {
  const Subject = () => (
    <>
      <Player source={{ uri: 'clip.mp4' }} />
      <CallButtons conversationId="the chat" />
    </>
  );
  await renderAlone(Subject, { server: linesFor(ME, BILAL)[0].server });
  expect(screen.getByTestId('video')).toBeVisible();

  await tap('Audio call');

  expect(screen.queryByTestId('video')).toBeNull();
});

test('a video that is opened during a call says why it does not play', async () => {
  const Subject = props => (
    <>
      <ViewerScreen {...props} />
      <CallButtons conversationId="the chat" />
    </>
  );
  const params = { files: [anAttachment({ kind: 'video', mime: 'video/mp4' })], index: 0 };
  await renderAlone(Subject, { params, server: linesFor(ME, BILAL)[0].server });

  await tap('Audio call');

  expect(screen.getByText('You can play this once your call ends.')).toBeVisible();
});
