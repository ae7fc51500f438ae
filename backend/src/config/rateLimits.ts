export interface RateLimit {
  count: number;
  seconds: number;
}

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

export const RATE_LIMITS = {
  // Loose, because a campus or a mobile carrier puts thousands of people behind one address.
  signInsPerAddress: { count: 600, seconds: MINUTE },
  codesPerIdentifier: { count: 5, seconds: 15 * MINUTE },
  requestsPerMember: { count: 1200, seconds: MINUTE },
  friendRequestsPerMember: { count: 100, seconds: HOUR },
  groupJoinsPerMember: { count: 30, seconds: HOUR },
  exportsPerMember: { count: 10, seconds: HOUR },
  contactMatchesPerMember: { count: 20, seconds: DAY },
  uploadsPerMember: { count: 300, seconds: HOUR },
  postsPerMember: { count: 60, seconds: HOUR },
  commentsPerMember: { count: 300, seconds: HOUR },
  reportsPerMember: { count: 60, seconds: HOUR },
  eventsPerMember: { count: 600, seconds: 10 },
} satisfies Record<string, RateLimit>;

export type RateLimits = Record<keyof typeof RATE_LIMITS, RateLimit>;
