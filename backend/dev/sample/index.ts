import type { ServerOptions } from '../../src/context';
import { profiles } from '../../src/modules/profiles/profiles.tables';
import { loadSampleCalls } from './calls';
import { loadSampleChats } from './chats';
import { loadSampleChatTools } from './chatTools';
import { loadSampleDevotionals } from './devotionals';
import { loadSampleHealth } from './health';
import { loadSampleHostel } from './hostel';
import { loadSamplePeople } from './people';
import { loadSamplePosts } from './posts';
import { loadSamplePrices } from './prices';

/** Fills a database that has no members yet, and leaves any other alone. */
export async function loadSampleDataOnce(server: ServerOptions): Promise<void> {
  if ((await server.database.asOwner.$count(profiles)) > 0) return;

  const people = await loadSamplePeople(server);
  await loadSampleChats(server, people);
  await loadSampleChatTools(server, people);
  await loadSampleHostel(server, people);
  await loadSampleCalls(server, people);
  await loadSamplePrices(server);
  await loadSampleDevotionals(server);
  await loadSampleHealth(server, people);
  await loadSamplePosts(server, people);
}
