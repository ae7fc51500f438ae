// Redraws the videos in this folder. It needs ffmpeg, so they are committed for those without it.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { range } from 'es-toolkit';

import { exitWithReason } from '../../../src/exit';
import { drawScene } from '../scenes';

const FRAMES = 120;
const ENCODE = '-y -v error -r 20 -f image2pipe -i - -c:v libx264 -crf 27 -pix_fmt yuv420p';

async function main(): Promise<void> {
  for (const scene of ['sunrise', 'beach', 'skyline'] as const) {
    const frames = await Promise.all(
      range(FRAMES).map(frame =>
        drawScene(scene, 432, 768, frame / FRAMES)
          .png()
          .toBuffer(),
      ),
    );

    execFileSync('ffmpeg', [...ENCODE.split(' '), path.join(__dirname, `${scene}.mp4`)], {
      input: Buffer.concat(frames),
    });
  }
}

main().catch(exitWithReason);
