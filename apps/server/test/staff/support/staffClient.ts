import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import type { StaffUserRow } from '../../../src/staff/auth/staffSignIns';
import {
  createSignedInMember,
  createTestHistory,
  createTestMember,
  type Member,
  type TestAccount,
} from '../../support/factories';
import type { TestServer } from '../../support/testServer';
import { createTestStaff } from './staffFactories';

type Send = (url: string, payload?: object) => Promise<LightMyRequestResponse>;

export function createClient({ server }: TestServer, headers: Record<string, string> = {}) {
  const createSend =
    (method: InjectOptions['method']): Send =>
    (url, payload) =>
      server.inject({ method, url, payload, headers });
  return {
    get: createSend('GET'),
    post: createSend('POST'),
    put: createSend('PUT'),
    patch: createSend('PATCH'),
    delete: createSend('DELETE'),
    async getJson(url: string) {
      const response = await server.inject({ url, headers });
      if (response.statusCode !== 200) throw new Error(`GET ${url} returned ${response.statusCode}: ${response.body}`);
      return response.json();
    },
  };
}

/** Returns a client for a new staff user, with factories for members of that user's department. */
export async function createStaffClient(context: TestServer, overrides: Partial<StaffUserRow> = {}) {
  const staff = await createTestStaff(context, overrides);
  const { departmentId } = staff;
  return {
    ...createClient(context, staff.headers),
    staff,
    departmentId,
    createMember: (member: Partial<Member> = {}) => createTestMember(context, { departmentId, ...member }),
    /** The member has 10 squats due every day, and a `phone` client. */
    async createTrainingMember({
      dayCount = 0,
      missedDates = [],
      ...member
    }: Partial<Member> & { dayCount?: number; missedDates?: string[] } = {}) {
      const account: TestAccount = await createSignedInMember(context, { departmentId, ...member });
      await createTestHistory(context, account.member, { dayCount, missedDates });
      return { ...account, url: `/staff/members/${account.member.id}`, phone: createClient(context, account.headers) };
    },
  };
}

export type StaffClient = Awaited<ReturnType<typeof createStaffClient>>;
