import type { ServerOptions } from '../../src/context';
import { profiles } from '../../src/modules/profiles/profiles.tables';
import { loadSampleCalls } from './calls';
import { loadSampleChats } from './chats';
import { loadSamplePeople } from './people';

/** Fills a database that has no members yet, and leaves any other alone. */
export async function loadSampleDataOnce(server: ServerOptions): Promise<void> {
  if ((await server.database.asOwner.$count(profiles)) > 0) return;

  const people = await loadSamplePeople(server);
  await loadSampleChats(server, people);
  await loadSampleCalls(server, people);
}
