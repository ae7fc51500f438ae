import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@shared/services/apiError';
import { aPerson, BILAL, ME } from '@test/builders';
import { aCallPhone } from '@test/callEngine';
import { aRingingApp, linesFor } from '@test/calls';
import { renderAlone, renderSignedIn, tap, wait } from '@test/render';
import { aCall } from '@test/server/calls';

import { CallButtons } from '../components/CallButtons';

test('the ninth person is told that the call is full', async () => {
  const { server } = await aRingingApp();
  server.socket.handlers['call.accept'] = () => Promise.reject(new ApiError('call_full'));

  await tap('Accept');

  expect(screen.getByText('Call is full')).toBeVisible();
});

test("a group's call in progress can be joined from its chat", async () => {
  const [mine, his] = linesFor(ME, BILAL, aPerson('Chitra Nair'));
  const bilal = await aCallPhone(his);
  await bilal.dial('audio', 'the group');
  await renderAlone(() => <CallButtons conversationId="the group" />, { server: mine.server });

  await tap('Join');

  expect(bilal.phase()).toBe('connected');
});

test('someone who is added to a group during its call is offered Join', async () => {
  const { server } = await renderAlone(() => <CallButtons conversationId="the group" />);
  const call = aCall({ conversation_id: 'the group', kind: 'group', status: 'active' });
  server.socket.handlers['call.sync'] = () => ({ calls: [call], server_time: call.started_at });

  act(() =>
    server.socket.push('conversation.changed', { conversation_id: 'the group', revision: 1 }),
  );
  await wait();

  expect(screen.getByRole('button', { name: 'Join' })).toBeVisible();
});

test('a group call shows who is still being rung', async () => {
  const [mine, his] = linesFor(ME, BILAL, aPerson('Chitra Nair'));
  await (await aCallPhone(his)).dial();
  await renderSignedIn({ server: mine.server });

  await tap('Accept');

  expect(screen.getByText('Chitra')).toBeVisible();
  expect(screen.getByText('Calling…')).toBeVisible();
});

describe('a call that holds someone whom the member has blocked', () => {
  async function accepting() {
    const app = await aRingingApp();
    const { handlers } = app.server.socket;
    const join = handlers['call.accept'];
    handlers['call.accept'] = ({ despite_block }) =>
      despite_block ? join() : Promise.reject(new ApiError('blocked_in_call'));

    await tap('Accept');
    await wait(10_000);
    return app;
  }

  test('is joined only after a question', async () => {
    const { bilal } = await accepting();
    expect(screen.getByText(/Someone you blocked is in this call/)).toBeVisible();

    await tap('Join anyway');

    expect(bilal.phase()).toBe('connected');
  });

  test('is declined by closing the question', async () => {
    const { bilal } = await accepting();

    await tap('Close');

    expect(bilal.phase()).toBe('declined');
  });
});
