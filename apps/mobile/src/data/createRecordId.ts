import { nanoid } from 'nanoid';
import type { RecordKind } from '../database/recordTypes';

const ID_PREFIXES: Record<RecordKind, string> = { session: 's', assessment: 'a', painReport: 'p' };

export function createRecordId(kind: RecordKind): string {
  return `${ID_PREFIXES[kind]}_${nanoid()}`;
}
