import type { SaveResult } from './MemberData';

export function attemptSave(writeData: () => void): SaveResult {
  try {
    writeData();
    return { kind: 'saved' };
  } catch {
    return { kind: 'failed' };
  }
}
