import { IN_FLIGHT } from '../../config/inFlight';
import { createTurns } from '../../turns';

export type InFileTurn = <Result>(memberId: string, work: () => Promise<Result>) => Promise<Result>;

/**
 * A process works on two files at once, which bounds its memory, and on one of each member's, so
 * that nobody can take both turns.
 */
export function createFileTurns(): InFileTurn {
  const ofMembers = createTurns(IN_FLIGHT.fileWork);
  const ofProcess = createTurns({ atOnce: 2, waiting: Infinity });

  return (memberId, work) => ofMembers.take(memberId, () => ofProcess.take('files', work));
}
