import { lt } from 'drizzle-orm';
import { emailedCodes, rateLimits, signIns, staffSignIns } from '../database/schema';
import type { Dependencies } from '../dependencies';

export async function deleteExpiredRows({ database, clock }: Pick<Dependencies, 'database' | 'clock'>): Promise<void> {
  const now = clock.now();
  await database.delete(signIns).where(lt(signIns.refreshTokenExpiresAt, now));
  await database.delete(staffSignIns).where(lt(staffSignIns.expiresAt, now));
  await database.delete(emailedCodes).where(lt(emailedCodes.expiresAt, now));
  await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
