import {
  isLikelyFare,
  MIN_FARE_REPORTS,
  type FareReport,
  type RideQuote,
  type Vehicle,
} from '@tapri/contract';
import { and, count, eq, gte, not, sql } from 'drizzle-orm';

import type { Actor } from '../../actor';
import type { ServerOptions } from '../../context';
import type { Queries } from '../../db/database';
import { Refusal } from '../../errors';
import { isMarket } from './areas';
import { fareRange } from './fares';
import type { RideProvider } from './provider';
import { fareReports } from './rides.tables';

const COUNTED_DAYS = 60;

const isRecent = sql`(${fareReports.reported_on} > current_date - ${COUNTED_DAYS}::int)`;

/** What members have been quoted by one provider for one vehicle. */
export interface Correction {
  provider: string;
  vehicle: Vehicle;
  /** The median, as a multiple of the tariff. */
  ratio: number;
  memberCount: number;
}

/** It replaces the member's last one, so that reporting often gives nobody more weight. */
export async function reportFare(
  me: Actor,
  providers: RideProvider[],
  { fare, tariff_fare, ...subject }: FareReport,
): Promise<void> {
  const isKnown = isMarket(subject.city) && providers.some(({ name }) => name === subject.provider);
  if (!isKnown) throw new Refusal('invalid_input');
  if (!isLikelyFare(fare, tariff_fare)) throw new Refusal('unlikely_fare');

  const { profile_id, city, provider, vehicle } = fareReports;
  const latest = { ratio: fare / tariff_fare, reported_on: sql`current_date` };

  await me.db
    .insert(fareReports)
    .values({ profile_id: me.id, ...subject, ...latest })
    .onConflictDoUpdate({ target: [profile_id, city, provider, vehicle], set: latest });
}

/** A member may read only their own reports, so the medians are the server's to work out. */
export function readCorrections(asOwner: Queries, city: string): Promise<Correction[]> {
  const { provider, vehicle, ratio } = fareReports;

  return asOwner
    .select({
      provider,
      vehicle,
      ratio: sql<number>`percentile_cont(0.5) within group (order by ${ratio})`,
      memberCount: count(),
    })
    .from(fareReports)
    .where(and(eq(fareReports.city, city), isRecent))
    .groupBy(provider, vehicle)
    .having(gte(count(), MIN_FARE_REPORTS));
}

export function corrected(quote: RideQuote, corrections: Correction[]): RideQuote {
  const correction = corrections.find(
    ({ provider, vehicle }) => provider === quote.provider && vehicle === quote.vehicle,
  );
  if (!correction || !quote.tariff_fare) return quote;

  return {
    ...quote,
    ...fareRange(Math.round(quote.tariff_fare * correction.ratio), 'reported'),
    report_count: correction.memberCount,
  };
}

export async function purgeOldFareReports({ database }: ServerOptions): Promise<void> {
  await database.asOwner.delete(fareReports).where(not(isRecent));
}
