import { startScratchServer, type DevOverrides, type DevServer } from '../../dev/devServer';

/** The running server of the current test file. */
export const server = {} as DevServer;

/** Gives the test file a real server on a database of its own. */
export function withServer(overrides?: DevOverrides) {
  beforeAll(async () => {
    Object.assign(server, await startScratchServer(overrides));
  });

  afterAll(() => server.stop());
}
