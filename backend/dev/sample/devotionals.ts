import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { ServerOptions } from '../../src/context';
import { addDevotional } from '../../src/modules/faith/devotionals.service';
import { inScratchFolder } from '../../src/modules/media/scratchFolder';
import { synthesise, type Tune } from './tunes';

const TUNES: Record<string, Tune> = {
  'Morning tanpura': {
    notes: [208, 277, 277.5, 138.5],
    overtones: [1, 2, 3, 4, 5, 6, 7],
    secondsPerNote: 1,
    rounds: 14,
  },
  'Evening bells': {
    notes: [523, 392, 440, 330],
    overtones: [1, 2.76, 5.4],
    secondsPerNote: 3,
    rounds: 4,
  },
  'Santoor in Bhupali': {
    notes: [262, 294, 330, 392, 440, 523, 440, 392, 330, 294],
    overtones: [1, 2, 3],
    secondsPerNote: 0.75,
    rounds: 5,
  },
};

export function loadSampleDevotionals({ database, mediaStore }: ServerOptions): Promise<void> {
  return inScratchFolder(async folder => {
    for (const [title, tune] of Object.entries(TUNES)) {
      const path = join(folder, `${title}.wav`);

      await writeFile(path, await synthesise(tune));
      await addDevotional(database.asOwner, mediaStore, { path, title });
    }
  });
}
