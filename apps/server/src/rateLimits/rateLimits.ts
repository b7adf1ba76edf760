import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashToken } from '../credentials/tokens';
import type { Database } from '../database/database';
import { rateLimits } from '../database/schema';
import { ApiError } from '../http/ApiError';
import { getAddressKey } from './addressKey';

export interface RateLimit {
  name: string;
  points: number;
  durationSeconds: number;
}

/** A member and a staff user can share an email address, and are limited separately. */
interface Requester {
  realm: 'member' | 'staff';
  email: string;
  /** The client's IP address. */
  address: string;
}

const WINDOW_SECONDS = 15 * 60;

// The limits per address leave room for a station of 40 members behind one address.
const INVITE_FAILURES_PER_ADDRESS: RateLimit = { name: 'inviteAddress', points: 150, durationSeconds: WINDOW_SECONDS };
const SIGN_IN_FAILURES_PER_ADDRESS: RateLimit = { name: 'signInAddress', points: 200, durationSeconds: WINDOW_SECONDS };
const SIGN_IN_FAILURES_PER_EMAIL: RateLimit = { name: 'signInEmail', points: 10, durationSeconds: WINDOW_SECONDS };
const RESET_FAILURES_PER_ADDRESS: RateLimit = { name: 'resetAddress', points: 100, durationSeconds: WINDOW_SECONDS };
const MAIL_REQUESTS_PER_ADDRESS: RateLimit = { name: 'mailAddress', points: 100, durationSeconds: WINDOW_SECONDS };
const MAIL_REQUESTS_PER_EMAIL: RateLimit = { name: 'mailEmail', points: 5, durationSeconds: WINDOW_SECONDS };

function createLimiter(database: Database, { name, points, durationSeconds }: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: durationSeconds,
  });
}

/** Uses one point of `limit`, or throws a 429. `key` is stored hashed, since it is an email or IP address. */
export async function consumeRateLimit(database: Database, limit: RateLimit, key: string): Promise<void> {
  try {
    await createLimiter(database, limit).consume(hashToken(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const error = new ApiError(429, 'rateLimited');
    error.headers['retry-after'] = String(Math.ceil(rejection.msBeforeNext / 1000));
    throw error;
  }
}

export async function refundRateLimit(database: Database, limit: RateLimit, key: string): Promise<void> {
  await createLimiter(database, limit).reward(hashToken(key));
}

/** Counts `attempt` only if it throws. The point is taken first, so that concurrent attempts cannot exceed `limit`. */
async function limitFailures<Result>(
  database: Database,
  limit: RateLimit,
  key: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await consumeRateLimit(database, limit, key);
  const result = await attempt();
  await refundRateLimit(database, limit, key);
  return result;
}

export function limitInviteAttempts<Result>(
  database: Database,
  address: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  return limitFailures(database, INVITE_FAILURES_PER_ADDRESS, getAddressKey(address), attempt);
}

export function limitResetAttempts<Result>(
  database: Database,
  address: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  return limitFailures(database, RESET_FAILURES_PER_ADDRESS, getAddressKey(address), attempt);
}

export function limitSignInAttempts<Result>(
  database: Database,
  { realm, email, address }: Requester,
  attempt: () => Promise<Result>,
): Promise<Result> {
  return limitFailures(database, SIGN_IN_FAILURES_PER_ADDRESS, `${realm}:${getAddressKey(address)}`, () =>
    limitFailures(database, SIGN_IN_FAILURES_PER_EMAIL, `${realm}:${email}`, attempt),
  );
}

export async function clearSignInFailures(
  database: Database,
  { realm, email }: Omit<Requester, 'address'>,
): Promise<void> {
  await createLimiter(database, SIGN_IN_FAILURES_PER_EMAIL).delete(hashToken(`${realm}:${email}`));
}

export async function limitMailRequests(database: Database, { realm, email, address }: Requester): Promise<void> {
  await consumeRateLimit(database, MAIL_REQUESTS_PER_ADDRESS, `${realm}:${getAddressKey(address)}`);
  await consumeRateLimit(database, MAIL_REQUESTS_PER_EMAIL, `${realm}:${email}`);
}
