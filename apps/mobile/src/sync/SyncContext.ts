import type { MemberStorage } from '../database/LocalStore';
import type { MemberClient } from './api/memberClient';

export interface SyncContext extends MemberStorage {
  memberClient: MemberClient;
}
