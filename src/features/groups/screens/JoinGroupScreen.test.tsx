import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { BILAL } from '@test/builders';
import { aDevice } from '@test/device';
import { renderSignedIn, tap, wait } from '@test/render';
import { aServer } from '@test/server';

const CODE = 'a'.repeat(22);
const PATH = `/group-invites/${CODE}`;

function anInvitedGroup(fields = {}) {
  return {
    id: randomUUID(),
    title: 'B Wing',
    photo: null,
    member_count: 11,
    needs_approval: false,
    has_asked: false,
    ...fields,
  };
}

async function openLinkTo(group) {
  const server = aServer({ [`GET ${PATH}`]: group && (() => ({ ...group })) });
  const device = aDevice();
  device.links.onIncoming.mockImplementation(listener => void listener(`tapri://join/${CODE}`));

  await renderSignedIn({ device, server });
  await wait();
  return server;
}

test('a link shows its group, and joins nothing by itself', async () => {
  const server = await openLinkTo(anInvitedGroup());

  expect(screen.getByText('11 members')).toBeVisible();
  expect(server.received(`POST ${PATH}/join`)).toEqual([]);
});

test('joining opens the chat', async () => {
  const group = anInvitedGroup();
  const server = await openLinkTo(group);
  server.routes[`POST ${PATH}/join`] = () =>
    server
      .addChat(BILAL, { id: group.id, kind: 'group', title: group.title })
      .write(BILAL, 'welcome');

  await tap('Join group');
  await wait();

  expect(screen.getByRole('button', { name: 'Attach' })).toBeVisible();
});

test('where an admin approves, the joiner is told to wait', async () => {
  const group = anInvitedGroup({ needs_approval: true });
  const server = await openLinkTo(group);
  server.routes[`POST ${PATH}/join`] = () => Object.assign(group, { has_asked: true });

  await tap('Ask to join');

  expect(screen.getByRole('button', { name: 'Request sent' })).toBeDisabled();
});

test('a link that was turned off says what to do', async () => {
  await openLinkTo(undefined);

  expect(screen.getByText('Ask an admin of the group for a new one.')).toBeVisible();
});
