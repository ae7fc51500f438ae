import type { TransformCallback } from 'node:stream';

import { OSMTransform } from 'osm-pbf-parser-node';

/** The library throws at a bad file from within its stream, where no caller could catch it. */
export class Parser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, done: TransformCallback): void {
    try {
      super._transform(chunk, encoding, done);
    } catch {
      done(brokenFile());
    }
  }

  override _flush(done: TransformCallback): void {
    try {
      super._flush(done);
    } catch {
      done(brokenFile());
    }
  }
}

function brokenFile(): Error {
  return new Error('The file is cut off, damaged or not an .osm.pbf file. Nothing was changed.');
}
