import type { Page } from '@playwright/test';

import { findBrowser } from './browser';
import { expect } from './fixtures';

/** Chromium with its made-up camera and microphone, and calls over loopback. */
export const WITH_FAKE_CAMERA = {
  launchOptions: {
    ...findBrowser(),
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--allow-loopback-in-peer-connection',
    ],
  },
};

/** Keeps each peer connection that the page makes from now on, so that its stats can be read. */
export async function watchingPeers(phone: Page) {
  await phone.evaluate(() => {
    window.peers = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.peers.push(this);
      }
    };
  });

  return phone;
}

/** For each open connection, the video frames decoded and the audio packets received so far. */
function readInbound(phone: Page) {
  return phone.evaluate(() => {
    const open = window.peers.filter(peer => peer.connectionState !== 'closed');

    return Promise.all(
      open.map(async peer => {
        const reports = [...(await peer.getStats()).values()];
        const inbound = kind =>
          reports.find(one => one.type === 'inbound-rtp' && one.kind === kind);

        return {
          frames: inbound('video')?.framesDecoded ?? 0,
          packets: inbound('audio')?.packetsReceived ?? 0,
        };
      }),
    );
  });
}

/** Waits until new pictures and new sound have arrived from each of the other people. */
export async function expectMediaFrom(phone: Page, people: number) {
  await expect.poll(() => readInbound(phone)).toHaveLength(people);
  const before = await readInbound(phone);

  const hasGrown = ({ frames, packets }, index) =>
    frames > before[index].frames && packets > before[index].packets;
  await expect.poll(async () => (await readInbound(phone)).filter(hasGrown)).toHaveLength(people);
}
